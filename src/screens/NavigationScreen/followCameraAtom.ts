import {getBearing, getDistanceM, type LatLon} from '@evenway/contract';
import {selectAtom} from 'jotai/utils';

import {getPointAt, getThresholds} from '@/guidance';
import {type TripState, tripStateAtom} from '@/trip/tripState';

const WALKING_ZOOM = 18;
const DRIVING_ZOOM = 16.5;
const MIN_MOVE_M = 1;

interface FollowCamera {
  centre: LatLon;
  zoom: number;
  bearing: number;
}

/** Faces along the route, since a fix's own heading is erratic at walking speed. */
function getFollowCamera({route, guidance}: TripState): FollowCamera {
  const {alongM, position, isOffRoute} = guidance;
  const lookAheadM = getThresholds(route.mode).finalCueM;
  const fromM = Math.max(0, Math.min(alongM, route.distanceM - lookAheadM));
  return {
    centre: isOffRoute && position ? position : getPointAt(route, alongM),
    zoom: route.mode === 'driving' ? DRIVING_ZOOM : WALKING_ZOOM,
    bearing: Math.round(
      getBearing(
        getPointAt(route, fromM),
        getPointAt(route, fromM + lookAheadM),
      ),
    ),
  };
}

export const followCameraAtom = selectAtom(
  tripStateAtom,
  getFollowCamera,
  (previous, next) =>
    previous.zoom === next.zoom &&
    previous.bearing === next.bearing &&
    getDistanceM(previous.centre, next.centre) < MIN_MOVE_M,
);
