import {applyFix, applyTick, createGuidanceState} from '..';
import {toPoint} from '../../../test/support/createRoute';

/** Sends guidance one tick and one fix a second. Positions are `[east, north]` in metres. */
export function createWalker(route, startPosition = [0, 0]) {
  let position = startPosition;
  let now = 0;

  function record({state, events}) {
    walker.state = state;
    walker.events.push(
      ...events.map(event => ({...event, position, time: now})),
    );
  }

  const walker = {
    state: createGuidanceState(route, now),
    events: [],
    getEvents: type => walker.events.filter(event => event.type === type),

    waitWithoutFixes(durationS) {
      for (let second = 0; second < durationS; second++) {
        now += 1000;
        record(applyTick(route, walker.state, now));
      }
    },

    standAt(target, durationS, {accuracyM = 4} = {}) {
      position = target;
      for (let second = 0; second < durationS; second++) {
        walker.waitWithoutFixes(1);
        const fix = {...toPoint(position), accuracyM, heading: null};
        record(applyFix(route, walker.state, fix, now));
      }
    },

    walkTo(target, {speedMps = 1, ...fixOptions} = {}) {
      const start = position;
      const distanceM = Math.hypot(target[0] - start[0], target[1] - start[1]);
      const fixCount = Math.round(distanceM / speedMps);
      for (let index = 1; index <= fixCount; index++) {
        const next = start.map(
          (axisM, axis) => axisM + ((target[axis] - axisM) * index) / fixCount,
        );
        walker.standAt(next, 1, fixOptions);
      }
    },
  };
  return walker;
}
