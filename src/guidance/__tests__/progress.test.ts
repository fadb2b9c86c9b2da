import {createRoute} from '../../../test/support/createRoute';
import {createWalker} from './createWalker';
import {SHAPES} from './shapes';

test('stays on the current leg of a switchback although the next is nearer', () => {
  const walker = createWalker(createRoute(SHAPES.switchback), [6, 0]);

  walker.walkTo([6, 45]);

  expect(walker.state.alongM).toBeCloseTo(45, 0);
});

test('cues every turn of a switchback in order', () => {
  const walker = createWalker(createRoute(SHAPES.switchback), [5, 0]);

  SHAPES.switchback.forEach(([eastM, northM]) =>
    walker.walkTo([eastM + 5, northM]),
  );

  const indexes = walker.getEvents('final_cue').map(({index}) => index);
  expect(indexes.slice(0, 4)).toEqual([1, 2, 3, 4]);
});

test('skips no step for a user on the far pavement, inside the corner', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn), [18, 0]);

  walker.walkTo([18, 82]);
  walker.walkTo([45, 82]);

  expect(walker.events).toMatchObject([
    {type: 'early_cue', index: 1},
    {type: 'final_cue', index: 1},
  ]);
});

test('keeps a step current while the user is within the error of the fix', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));
  walker.walkTo([0, 100]);

  walker.standAt([7, 100], 10, {accuracyM: 10});

  expect(walker.state.stepIndex).toBe(1);
});

test('returns to a step when the user goes back before it', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));
  walker.walkTo([0, 100]);
  walker.walkTo([5, 100]);

  walker.walkTo([0, 88]);

  expect(walker.state.stepIndex).toBe(1);
});

test('follows a user who cuts a corner', () => {
  const walker = createWalker(createRoute(SHAPES.rightTurn));
  walker.walkTo([0, 50]);

  walker.walkTo([50, 100]);

  expect(walker.state.alongM).toBeCloseTo(150, 0);
});
