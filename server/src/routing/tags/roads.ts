import type {OsmTags} from '../../importing/osm/elements';

/** How much motor traffic a road carries. */
export type RoadClass = 'main' | 'medium' | 'minor' | 'service';

/** `separate` means that the pavement is drawn as a way of its own. */
export type Pavement = 'yes' | 'no' | 'separate' | 'unknown';

interface RoadType {
  roadClass: RoadClass;
  /** The average speed between junctions in a city. */
  speedKmh: number;
}

export const ROAD_TYPES = new Map<string | undefined, RoadType>([
  ['motorway', {roadClass: 'main', speedKmh: 85}],
  ['motorway_link', {roadClass: 'main', speedKmh: 45}],
  ['trunk', {roadClass: 'main', speedKmh: 60}],
  ['trunk_link', {roadClass: 'main', speedKmh: 40}],
  ['primary', {roadClass: 'main', speedKmh: 42}],
  ['primary_link', {roadClass: 'main', speedKmh: 32}],
  ['secondary', {roadClass: 'main', speedKmh: 38}],
  ['secondary_link', {roadClass: 'main', speedKmh: 30}],
  ['tertiary', {roadClass: 'medium', speedKmh: 33}],
  ['tertiary_link', {roadClass: 'medium', speedKmh: 27}],
  ['unclassified', {roadClass: 'minor', speedKmh: 26}],
  ['residential', {roadClass: 'minor', speedKmh: 23}],
  ['road', {roadClass: 'minor', speedKmh: 20}],
  ['living_street', {roadClass: 'service', speedKmh: 10}],
  ['service', {roadClass: 'service', speedKmh: 12}],
]);

const PATH_SPEED_KMH = 8;
const KILOMETRES_PER_MILE = 1.609344;
/** The share of the speed limit that city traffic averages. */
const SPEED_LIMIT_RATIO = 0.85;

export function readSpeedKmh(tags: OsmTags): number {
  const typicalKmh = ROAD_TYPES.get(tags.highway)?.speedKmh ?? PATH_SPEED_KMH;
  const {maxspeed = ''} = tags;
  const limitKmh =
    parseFloat(maxspeed) * (maxspeed.endsWith('mph') ? KILOMETRES_PER_MILE : 1);
  return limitKmh > 0
    ? Math.min(typicalKmh, Math.ceil(limitKmh * SPEED_LIMIT_RATIO))
    : typicalKmh;
}

const PRESENT_PAVEMENT_VALUES = new Set<string | undefined>([
  'yes',
  'both',
  'left',
  'right',
]);

export function readPavement(tags: OsmTags): Pavement {
  const bothSides = tags['sidewalk:both'] ?? tags.sidewalk;
  const sides = [
    tags['sidewalk:left'] ?? bothSides,
    tags['sidewalk:right'] ?? bothSides,
  ];
  if (sides.some(side => PRESENT_PAVEMENT_VALUES.has(side))) {
    return 'yes';
  }
  if (sides.includes('separate') || tags.foot === 'use_sidepath') {
    return 'separate';
  }
  return sides.every(side => side === 'no' || side === 'none')
    ? 'no'
    : 'unknown';
}
