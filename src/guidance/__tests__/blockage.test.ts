import {getDistanceM} from '@evenway/contract';

import {getBlockagePoint} from '..';
import {createRoute, toPoint} from '../../../test/support/createRoute';
import {SHAPES} from './shapes';

test.each([
  {title: 'just ahead of the user', alongM: 20, expected: [0, 28]},
  {title: 'clear of a junction', alongM: 92.5, expected: [2, 100]},
  {title: 'before the end of the line', alongM: 197, expected: [98, 100]},
])('places the blockage $title', ({alongM, expected}) => {
  const point = getBlockagePoint(createRoute(SHAPES.rightTurn), alongM);

  expect(getDistanceM(point, toPoint(expected))).toBeLessThan(0.1);
});
