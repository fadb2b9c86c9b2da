import {
  type Bounds,
  getBoundsOfPoints,
  getDistanceM,
  isInsideBounds,
} from '@evenway/contract';

import type {OsmGeometry} from '../osm/elements';
import {getLocalName} from '../osm/names';
import {createWayShape, getBoundsCentre, type Shape} from '../osm/shapes';
import {findMinimum, groupBy} from './collections';
import type {Outline, OutlineName} from './collector';
import {clusterDuplicates, compareElementKeys} from './duplicates';
import type {PlaceDraft} from './placeDrafts';
import type {Site} from './sites';

/** Ways of one name join across a gap this wide, such as a square or a junction. */
const MAX_STREET_GAP_M = 300;
const MAX_SQUARE_RADIUS_M = 60;

export interface NamedWay {
  key: string;
  name: OutlineName;
  shape: Shape;
}

export function resolveNamedWays(
  outlines: readonly Outline[],
  geometry: OsmGeometry,
  bounds: Bounds,
): NamedWay[] {
  const ways: NamedWay[] = [];
  for (const {key, kind, name, wayIds, canBeArea} of outlines) {
    if (kind === 'street' && name) {
      const shape = createWayShape(wayIds, canBeArea, geometry);
      if (shape && isInsideBounds(shape.position, bounds)) {
        ways.push({key, name, shape});
      }
    }
  }
  return ways;
}

function createStreetPlace(ways: NamedWay[]): PlaceDraft {
  const positions = ways.map(way => way.shape.position);
  const centre = getBoundsCentre(getBoundsOfPoints(positions));
  const names = [...new Set(ways.map(way => way.name))];
  const translatedName = names.find(({display}) => display.zh !== display.en);
  return {
    elementKeys: ways.map(way => way.key),
    name: (translatedName ?? names[0]).display,
    searchNames: names.flatMap(name => name.values),
    position:
      findMinimum(positions, point => getDistanceM(centre, point)) ?? centre,
  };
}

/** Returns a test for a street that a site already lists, such as a square. */
function createSiteTest(sites: readonly Site[]): (way: NamedWay) => boolean {
  const siteKeys = new Set(sites.map(site => site.key));
  const squaresByName = groupBy(
    sites.filter(
      ({tags, kind}) => tags.place === 'square' || kind.id === 'park',
    ),
    site => getLocalName(site.tags, site.name),
  );
  return ({key, name, shape}) =>
    siteKeys.has(key) ||
    (squaresByName.get(name.local) ?? []).some(
      square =>
        getDistanceM(square.shape.position, shape.position) <
        MAX_SQUARE_RADIUS_M,
    );
}

/** Returns one place for each street that is not a site, however many ways draw it. */
export function buildStreetPlaces(
  ways: readonly NamedWay[],
  sites: readonly Site[],
): PlaceDraft[] {
  const isSite = createSiteTest(sites);
  return [...groupBy(ways, way => way.name.local).values()]
    .flatMap(group =>
      clusterDuplicates(
        group.sort((a, b) => compareElementKeys(a.key, b.key)),
        {
          maxGapM: MAX_STREET_GAP_M,
          isDuplicate: () => true,
          isTransitive: true,
        },
      ),
    )
    .filter(street => !street.some(isSite))
    .map(createStreetPlace);
}
