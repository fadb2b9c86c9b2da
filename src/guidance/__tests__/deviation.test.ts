import {createRoute} from '../../../test/support/createRoute';
import {createWalker} from './createWalker';
import {SHAPES} from './shapes';

function createWalkerAt100M() {
  const walker = createWalker(createRoute(SHAPES.straight));
  walker.walkTo([0, 100]);
  return walker;
}

test.each([
  {offsetM: 45, fixCount: 1, isOffRoute: false},
  {offsetM: 45, fixCount: 2, isOffRoute: false},
  {offsetM: 31, fixCount: 3, isOffRoute: true},
  {offsetM: 29, fixCount: 60, isOffRoute: false},
])(
  '$fixCount fixes at $offsetM m give isOffRoute $isOffRoute',
  ({offsetM, fixCount, isOffRoute}) => {
    const walker = createWalkerAt100M();

    walker.standAt([offsetM, 100], fixCount);

    expect(walker.state.isOffRoute).toBe(isOffRoute);
  },
);

test('a fix on the route resets the count', () => {
  const walker = createWalkerAt100M();

  walker.standAt([45, 100], 2);
  walker.standAt([0, 100], 1);
  walker.standAt([45, 100], 2);

  expect(walker.events).toEqual([]);
});

test('a fix whose error exceeds its distance from the route does not count', () => {
  const walker = createWalkerAt100M();

  walker.standAt([45, 100], 9, {accuracyM: 50});

  expect(walker.events).toEqual([]);
});

test('leaves the route once while jittering around the limit', () => {
  const walker = createWalkerAt100M();

  for (const offsetM of [34, 27, 34, 27, 34]) {
    walker.standAt([offsetM, 100], 5);
  }

  expect(walker.events).toMatchObject([{type: 'left_route'}]);
});

test('a user who sits 50 m from the start of a new route is not off it', () => {
  const walker = createWalker(createRoute(SHAPES.straight, {originGapM: 50}));

  walker.standAt([50, 0], 120);

  expect(walker.events).toEqual([]);
});

test('the 30 m limit applies once the user has reached the line', () => {
  const walker = createWalker(
    createRoute(SHAPES.straight, {originGapM: 50}),
    [50, 0],
  );
  walker.walkTo([0, 0]);

  walker.walkTo([35, 0]);

  expect(walker.state.isOffRoute).toBe(true);
});

test('rejoins the route', () => {
  const walker = createWalkerAt100M();
  walker.walkTo([50, 100]);

  walker.walkTo([0, 150]);

  expect(walker.events).toMatchObject([
    {type: 'left_route'},
    {type: 'rejoined_route'},
  ]);
});

test('walking the wrong way along the line leaves the route', () => {
  const walker = createWalkerAt100M();

  walker.walkTo([0, 50]);

  expect(walker.state.isOffRoute).toBe(true);
});
