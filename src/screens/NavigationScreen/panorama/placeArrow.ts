import {
  getBearing,
  getDistanceM,
  getTurnAngle,
  type Panorama,
  type PanoramaArrow,
  RADIANS_PER_DEGREE,
  type Step,
} from '@evenway/contract';

const CAMERA_HEIGHT_M = 2.5;
/** From further back, the corner building can hide a narrow side street. */
const AT_STEP_DISTANCE_M = 4;
/** A camera within this angle of the way that leaves a manoeuvre stands on it. */
const MAX_PAST_STEP_ANGLE = 25;
const NEAR_ARROW_DISTANCE_M = 9;

function getGroundPitch(distanceM: number): number {
  return -Math.atan(CAMERA_HEIGHT_M / distanceM) / RADIANS_PER_DEGREE;
}

/**
 * Lays the arrow on the ground along the bearing of `step`. A camera can be 50 m from
 * the manoeuvre, where that bearing may face a wall; the arrow then lies at the
 * manoeuvre, not before the camera.
 */
export function placeArrow(panorama: Panorama, step: Step): PanoramaArrow {
  const distanceM = getDistanceM(panorama, step);
  const bearingToStep = getBearing(panorama, step);
  const rotation = getTurnAngle(bearingToStep, step.bearing);

  const isPastStep =
    Math.abs(rotation) >= 180 - MAX_PAST_STEP_ANGLE &&
    distanceM <= step.distanceM;
  if (distanceM <= AT_STEP_DISTANCE_M || isPastStep) {
    return {
      yaw: getTurnAngle(panorama.heading, step.bearing),
      pitch: getGroundPitch(NEAR_ARROW_DISTANCE_M),
      rotation: 0,
    };
  }
  return {
    yaw: getTurnAngle(panorama.heading, bearingToStep),
    pitch: getGroundPitch(Math.max(distanceM, NEAR_ARROW_DISTANCE_M)),
    rotation,
  };
}
