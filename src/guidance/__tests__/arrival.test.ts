import {createRoute} from '../../../test/support/createRoute';
import {createWalker} from './createWalker';
import {SHAPES} from './shapes';

test.each([
  {mode: 'wheelchair', remainingM: 100, hasArrived: false},
  {mode: 'wheelchair', remainingM: 13, hasArrived: false},
  {mode: 'wheelchair', remainingM: 11, hasArrived: true},
  {mode: 'driving', remainingM: 31, hasArrived: false},
  {mode: 'driving', remainingM: 29, hasArrived: true},
])(
  '$mode, $remainingM m short, gives hasArrived $hasArrived',
  ({mode, remainingM, hasArrived}) => {
    const walker = createWalker(createRoute(SHAPES.straight, {mode}));

    walker.walkTo([0, 400 - remainingM]);

    expect(walker.state.hasArrived).toBe(hasArrived);
  },
);

test('emits nothing after the arrival', () => {
  const walker = createWalker(createRoute(SHAPES.straight));
  walker.walkTo([0, 395]);
  const eventCount = walker.events.length;

  walker.walkTo([0, 500]);
  walker.waitWithoutFixes(20);

  expect(walker.events).toHaveLength(eventCount);
});

test('does not arrive on an earlier pass of the end', () => {
  const walker = createWalker(createRoute(SHAPES.narrowLoop), [5, 0]);

  walker.walkTo([5, 100]);
  walker.standAt([5, 100], 60);

  expect(walker.state.hasArrived).toBe(false);
});

test('arrives once by a shortcut', () => {
  const walker = createWalker(createRoute(SHAPES.wideLoop));
  walker.walkTo([0, 100]);

  walker.walkTo([22, 100]);
  walker.standAt([22, 100], 10);

  expect(walker.events).toMatchObject([{type: 'arrived'}]);
});

test('does not arrive on an inaccurate fix', () => {
  const walker = createWalker(createRoute(SHAPES.straight));
  walker.walkTo([0, 370]);

  walker.walkTo([0, 400], {accuracyM: 60});

  expect(walker.state.hasArrived).toBe(false);
});

test('cues a turn just before the end ahead of the arrival', () => {
  const maneuvers = {1: {maneuver: 'left', instruction: 'Turn left'}};
  const walker = createWalker(
    createRoute(SHAPES.straightWithVertex, {maneuvers}),
  );
  walker.walkTo([0, 75]);

  walker.standAt([0, 89], 1);

  expect(walker.events.slice(-2)).toMatchObject([
    {type: 'final_cue', index: 1},
    {type: 'arrived'},
  ]);
});

describe.each([
  {
    obstacle: 'crossing',
    maneuvers: {1: {maneuver: 'crossing', instruction: 'Cross the road'}},
  },
  {obstacle: 'hazard', warnings: [{type: 'steps', distanceAlongM: 96}]},
])('with a $obstacle in the last 10 m', ({obstacle, ...options}) => {
  const route = createRoute(SHAPES.straightWithVertex, options);

  test('does not arrive before its end', () => {
    const walker = createWalker(route);

    walker.walkTo([0, 94]);

    expect(walker.state.hasArrived).toBe(false);
  });

  test('arrives after it', () => {
    const walker = createWalker(route);

    walker.walkTo([0, 99]);

    expect(walker.state.hasArrived).toBe(true);
  });
});
