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
/** A camera this near to a manoeuvre, or to the way that leaves it, stands on it. */
const ON_WAY_DISTANCE_M = 10;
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

  const isPastStep = Math.abs(rotation) > 90 && distanceM <= step.distanceM;
  const lateralM = Math.abs(
    distanceM * Math.sin(rotation * RADIANS_PER_DEGREE),
  );
  if ((isPastStep ? lateralM : distanceM) <= ON_WAY_DISTANCE_M) {
    return {
      yaw: getTurnAngle(panorama.heading, step.bearing),
      pitch: getGroundPitch(NEAR_ARROW_DISTANCE_M),
      rotation: 0,
    };
  }
  return {
    yaw: getTurnAngle(panorama.heading, bearingToStep),
    pitch: getGroundPitch(distanceM),
    rotation,
  };
}
