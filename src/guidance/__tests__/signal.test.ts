import {createRoute} from '../../../test/support/createRoute';
import {createWalker} from './createWalker';
import {SHAPES} from './shapes';

const route = createRoute(SHAPES.rightTurn);
const INACCURATE = {accuracyM: 40};

const getSignals = walker =>
  walker.getEvents('signal_changed').map(({signal}) => signal);

test('10 s without a fix is no loss', () => {
  const walker = createWalker(route);

  walker.waitWithoutFixes(10);

  expect(getSignals(walker)).toEqual([]);
});

test('reports a longer loss once', () => {
  const walker = createWalker(route);

  walker.waitWithoutFixes(60);

  expect(walker.events).toMatchObject([{signal: 'lost', time: 11_000}]);
});

test('reports the recovery once', () => {
  const walker = createWalker(route);
  walker.waitWithoutFixes(20);

  walker.standAt([0, 0], 5);

  expect(getSignals(walker)).toEqual(['lost', 'good']);
});

test('reports an uncertain position after 10 s of inaccurate fixes', () => {
  const walker = createWalker(route);

  walker.standAt([0, 0], 30, INACCURATE);

  expect(walker.events).toMatchObject([{signal: 'uncertain', time: 11_000}]);
});

test('holds the final cue while the position is uncertain', () => {
  const walker = createWalker(route);

  walker.walkTo([0, 95], INACCURATE);

  expect(walker.events).toMatchObject([
    {signal: 'uncertain'},
    {type: 'early_cue'},
  ]);
});

test('gives the held cue when accuracy returns', () => {
  const walker = createWalker(route);
  walker.walkTo([0, 95], INACCURATE);

  walker.standAt([0, 95], 1);

  expect(walker.getEvents('final_cue')).toHaveLength(1);
});
