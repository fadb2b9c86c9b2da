import {
  type City,
  getBearing,
  getDistanceM,
  isInsideBounds,
  type LatLon,
  toLatLon,
} from '@evenway/contract';
import {atom} from 'jotai';

import {advanceAlongPath, findStrayTarget, getRemainingPath} from './paths';
import {
  cityAtom,
  getSettings,
  positionAtom,
  routeAtom,
  simulatorStore,
} from './state';
import {waitForDelay} from './waitForDelay';

const WALKING_SPEED_MPS = 1.3;
/** Faster movement produces more fixes, so that none skips a cue's range. */
const MAX_STEP_M = 3;
/** A user farther than this from the route is placed at its start. */
const MAX_APPROACH_M = 100;
const DEFAULT_STRAY_M = 60;

/** Whole seconds of the movement in progress; null while the user stands still. */
export const movementElapsedSAtom = atom<number | null>(null);

let currentMovement = new AbortController();

export function stopMovement(): void {
  currentMovement.abort();
  simulatorStore.set(movementElapsedSAtom, null);
}

export function placeUser({lat, lon}: LatLon): void {
  stopMovement();
  simulatorStore.set(positionAtom, {lat, lon, heading: null});
}

/** Places the user at the centre on the first run, and when the city changes. */
export function recordCity(city: City): void {
  const previousCity = simulatorStore.get(cityAtom);
  const isDifferentCity =
    previousCity !== null && !isInsideBounds(previousCity.centre, city.bounds);
  simulatorStore.set(cityAtom, city);
  if (isDifferentCity || simulatorStore.get(positionAtom) === null) {
    placeUser(city.centre);
    simulatorStore.set(routeAtom, null);
  }
}

function getTrip(): {route: LatLon[]; position: LatLon} {
  const route = simulatorStore.get(routeAtom)?.map(toLatLon);
  if (!route) {
    throw new Error('The simulator has no route: the app has requested none.');
  }
  return {route, position: simulatorStore.get(positionAtom) ?? route[0]};
}

function planWalk(): LatLon[] {
  const {route, position} = getTrip();
  const remainingPath = getRemainingPath(route, position);
  const isNearRoute =
    getDistanceM(position, remainingPath[0]) <= MAX_APPROACH_M;
  return isNearRoute ? [position, ...remainingPath] : route;
}

/** Follows the result of `planPath`, calling it again when the route changes. */
async function moveUser(
  planPath: () => LatLon[],
  maxDistanceM: number,
): Promise<void> {
  let path = planPath();
  stopMovement();
  currentMovement = new AbortController();
  const {signal} = currentMovement;
  const unsubscribe = simulatorStore.sub(routeAtom, () => {
    path = planPath();
  });
  signal.addEventListener('abort', unsubscribe);

  let remainingM = maxDistanceM;
  let elapsedS = 0;
  while (path.length > 1 && remainingM > 0) {
    simulatorStore.set(movementElapsedSAtom, Math.floor(elapsedS));
    const speedMps = WALKING_SPEED_MPS * getSettings().speedFactor;
    const stepM = Math.min(speedMps, MAX_STEP_M, remainingM);
    await waitForDelay((1000 * stepM) / speedMps, signal);
    if (signal.aborted) {
      return;
    }
    const previousPosition = path[0];
    path = advanceAlongPath(path, stepM);
    remainingM -= stepM;
    elapsedS += stepM / speedMps;
    const heading = getBearing(previousPosition, path[0]);
    simulatorStore.set(positionAtom, {...path[0], heading});
  }
  stopMovement();
}

/** Walks the current route to its end, or for `distanceM` metres. */
export function walkRoute(distanceM = Infinity): Promise<void> {
  return moveUser(planWalk, distanceM);
}

/** Walks `distanceM` metres away from the current route, then stands still. */
export function strayFromRoute(distanceM = DEFAULT_STRAY_M): Promise<void> {
  const {route, position} = getTrip();
  const target = findStrayTarget(route, position, distanceM);
  return moveUser(() => [getTrip().position, target], Infinity);
}
