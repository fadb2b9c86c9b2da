import {toPoint} from '../../../../test/support/createRoute';
import {placeArrow} from '../panorama/placeArrow';

/** A walker who comes from the south turns east. */
const STEP = {...toPoint([0, 0]), bearing: 90, distanceM: 100};

test.each([
  {camera: 'at the turn', position: [2, -3], heading: 0, yaw: 90, rotation: 0},
  {
    camera: 'at the turn, facing north-west',
    position: [0, 0],
    heading: 300,
    yaw: 150,
    rotation: 0,
  },
  {
    camera: '7 m before the turn',
    position: [0, -7],
    heading: 0,
    yaw: 0,
    rotation: 90,
  },
  {
    camera: 'past the turn',
    position: [40, 3],
    heading: 0,
    yaw: 90,
    rotation: 0,
  },
  {
    camera: 'in the street opposite',
    position: [0, 40],
    heading: 90,
    yaw: 90,
    rotation: -90,
  },
])('points east for a camera $camera', ({position, heading, yaw, rotation}) => {
  const arrow = placeArrow({...toPoint(position), heading}, STEP);

  expect(arrow).toMatchObject({
    yaw: expect.closeTo(yaw),
    rotation: expect.closeTo(rotation),
  });
});
