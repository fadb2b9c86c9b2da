import {describe, expect, test} from 'vitest';

import {drawMap, FOOTWAY, STREET} from './drawMap';

describe('an end just behind a barrier', () => {
  test.each(['AC', 'CA'])(
    'gets a warning on trip %s past a locked gate',
    async trip => {
      const map = await drawMap('A-------------------BC', {
        ways: {ABC: FOOTWAY},
        nodes: {B: {barrier: 'gate', locked: 'yes'}},
      });

      expect(map.findRoute(trip).warningTexts).toEqual([
        'obstacle: The map shows no open path for the 10 metres at this end of the route',
      ]);
    },
  );

  test('is not chosen as parking', async () => {
    const map = await drawMap(
      `
      A--------------B-------Q-C
                     D
                     P`,
      {
        ways: {ABQC: STREET, BDP: STREET},
        nodes: {D: {barrier: 'bollard'}},
        facilities: [
          {category: 'accessible_parking', at: 'P'},
          {category: 'accessible_parking', at: 'Q'},
        ],
      },
    );

    expect(map.findRoute('AP', {mode: 'driving'}).path).toBe('ABQ');
  });
});
