import {createHash} from 'node:crypto';

import {isInsideRings} from '../../../server/src/catalogue/polygons';
import {createWay, type Feature} from '../features';
import {
  closeRing,
  createRectangle,
  getAngle,
  getLength,
  type Point,
  projectPoint,
  subdivideLine,
  translatePoint,
} from '../plane';
import {COASTLINE} from './landscape';

interface Plot {
  centre: Point;
  size: Point;
  angle: number;
}

/** From a street's centre line to the front wall, for each row of houses. */
const ROW_SETBACKS_M = [10, 16, 36];
const CLEARANCE_M = {street: 8, path: 3, building: 1.5};
const SAMPLE_STEP_M = 5;
/** No plot, with its clearance, reaches farther than this from its centre. */
const GRID_CELL_M = 32;

const SEA = closeRing([...COASTLINE, [0, -5000]]);

/** Returns a repeatable pseudo-random width and depth. */
function getHouseSize(point: Point, side: number): Point {
  const key = `${point.map(Math.round)},${side}`;
  const bytes = createHash('sha256').update(key).digest();
  return [14 + (bytes[0] % 18), 14 + (bytes[1] % 10)];
}

function listPlots(street: Feature, setbackM: number): Plot[] {
  const points = subdivideLine(street.points, SAMPLE_STEP_M);
  return points.slice(1).flatMap((point, index) => {
    const angle = getAngle(points[index], point);
    return [-1, 1].map(side => {
      const size = getHouseSize(point, side);
      const offsetM = side * (setbackM + size[1] / 2);
      return {centre: translatePoint(point, [0, offsetM], angle), size, angle};
    });
  });
}

function getClearanceM({highway}: Feature['tags']): number {
  if (highway === undefined) {
    return CLEARANCE_M.building;
  }
  return highway === 'footway' ? CLEARANCE_M.path : CLEARANCE_M.street;
}

/** A spatial hash of the points along every line that a house must keep clear of. */
function createObstacleGrid() {
  const cells = new Map<string, {point: Point; clearanceM: number}[]>();
  const getCell = (point: Point) =>
    point.map(value => Math.floor(value / GRID_CELL_M));

  return {
    addFeature({points, tags}: Feature) {
      for (const point of subdivideLine(points, SAMPLE_STEP_M)) {
        const key = String(getCell(point));
        const obstacle = {point, clearanceM: getClearanceM(tags)};
        cells.set(key, [...(cells.get(key) ?? []), obstacle]);
      }
    },

    isObstructed({centre, size, angle}: Plot) {
      const [column, row] = getCell(centre);
      const keys = [-1, 0, 1].flatMap(x =>
        [-1, 0, 1].map(y => `${column + x},${row + y}`),
      );
      return keys.some(key =>
        cells.get(key)?.some(({point, clearanceM}) => {
          const offset: Point = [point[0] - centre[0], point[1] - centre[1]];
          return translatePoint([0, 0], offset, -angle).every(
            (value, axis) => Math.abs(value) < size[axis] / 2 + clearanceM,
          );
        }),
      );
    },
  };
}

function isArea({points}: Feature): boolean {
  return (
    points.length > 2 && getLength(points[0], points[points.length - 1]) === 0
  );
}

/** Lines the named streets among `features` with houses, wherever one fits. */
export function createHouses(features: Feature[]): Feature[] {
  const streets = features.filter(
    feature => feature.tags.highway && feature.tags.name && !isArea(feature),
  );
  const areas = [SEA, ...features.filter(isArea).map(area => area.points)].map(
    ring => ring.map(projectPoint),
  );
  const isInsideArea = (point: Point) =>
    areas.some(ring => isInsideRings(projectPoint(point), [ring]));
  const grid = createObstacleGrid();
  features.forEach(grid.addFeature);

  const plots = ROW_SETBACKS_M.flatMap(setbackM =>
    streets.flatMap(street => listPlots(street, setbackM)),
  );
  const houses: Feature[] = [];
  for (const plot of plots) {
    if (!grid.isObstructed(plot) && !isInsideArea(plot.centre)) {
      const outline = createRectangle(plot.centre, plot.size, plot.angle);
      const house = createWay(outline, {building: 'yes'});
      grid.addFeature(house);
      houses.push(house);
    }
  }
  return houses;
}
