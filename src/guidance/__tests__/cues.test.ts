import {createRoute} from '../../../test/support/createRoute';
import {createWalker} from './createWalker';
import {SHAPES} from './shapes';

const getNorthings = events => events.map(({position}) => position[1]);

test('cues a turn at about 50 m', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));

  walker.walkTo([0, 100], {speedMps: 2.5});

  expect(getNorthings(walker.getEvents('early_cue'))).toEqual([50]);
});

test('cues a turn again at about 10 m', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));

  walker.walkTo([0, 100], {speedMps: 2.5});

  expect(getNorthings(walker.getEvents('final_cue'))).toEqual([90]);
});

test('cues a driver at about 300 m and 50 m', () => {
  const walker = createWalker(
    createRoute(SHAPES.longRightTurn, {mode: 'driving'}),
  );

  walker.walkTo([0, 1000], {speedMps: 10});

  expect(getNorthings(walker.events)).toEqual([700, 950]);
});

test('cues once despite jitter around the 50 m mark', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));

  for (const northM of [54, 44, 56, 43, 55]) {
    walker.walkTo([0, northM]);
  }

  expect(walker.getEvents('early_cue')).toHaveLength(1);
});

test('gives the early cue of a short step only after the previous turn', () => {
  const walker = createWalker(createRoute(SHAPES.dogleg));

  walker.walkTo([0, 100]);
  expect(walker.getEvents('early_cue')).toMatchObject([{index: 1}]);
  walker.walkTo([10, 100]);

  expect(walker.getEvents('early_cue')).toMatchObject([{index: 1}, {index: 2}]);
});

test('gives only the final cue on a very short step', () => {
  const walker = createWalker(createRoute(SHAPES.shortDogleg));

  walker.walkTo([0, 100]);
  walker.walkTo([8, 100]);

  expect(walker.events.filter(({index}) => index === 2)).toMatchObject([
    {type: 'final_cue'},
  ]);
});

test('cues a hazard before it is reached', () => {
  const warnings = [{type: 'steps', distanceAlongM: 200}];
  const walker = createWalker(createRoute(SHAPES.straight, {warnings}));

  walker.walkTo([0, 250], {speedMps: 2.5});

  expect(getNorthings(walker.getEvents('warning_cue'))).toEqual([170]);
});

test('gives no cue for one fix that jumps 45 m ahead', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));
  walker.walkTo([0, 45]);

  walker.standAt([0, 90], 1);
  walker.standAt([0, 45], 3);

  expect(walker.events).toEqual([]);
});

test('gives no cue for a turn that was passed without location', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));
  walker.walkTo([0, 20]);

  walker.waitWithoutFixes(100);
  walker.standAt([20, 100], 5);

  expect(walker.getEvents('final_cue')).toEqual([]);
  expect(walker.state.stepIndex).toBe(2);
});

describe('progress prompts', () => {
  const route = createRoute(SHAPES.straight, {mode: 'visually_impaired'});

  test('come every 30 to 60 s in visually impaired mode', () => {
    const walker = createWalker(route);

    walker.walkTo([0, 340]);

    const times = [0, ...walker.getEvents('progress').map(({time}) => time)];
    const intervalsMs = times
      .slice(1)
      .map((time, index) => time - times[index]);
    expect(times.at(-1)).toBeGreaterThan(280_000);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(30_000);
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(60_000);
  });

  test('stop while the user waits', () => {
    const walker = createWalker(route);

    walker.standAt([0, 0], 120);

    expect(walker.events).toEqual([]);
  });

  test('do not come in wheelchair mode', () => {
    const walker = createWalker(createRoute(SHAPES.straight));

    walker.walkTo([0, 340]);

    expect(walker.events).toEqual([]);
  });
});
