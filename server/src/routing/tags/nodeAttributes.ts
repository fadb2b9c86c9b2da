import type {OsmTags} from '../../importing/osm/elements';
import {isDefunctLift, isLift} from '../../importing/osm/lifts';
import {type Access, parseAccess, readCarAccess} from './access';
import {
  type CrossingControl,
  readCrossingControl,
  readHasSound,
  readHasTactilePaving,
} from './crossing';
import {
  isSet,
  parseSteepestPercent,
  readKerbCm,
  readStepCount,
  readWidthCm,
} from './values';

type Obstacle = 'steps' | 'stile' | 'turnstile' | 'barrier';

/** What routing reads from the tags of a node. Null means that the tags are silent. */
export interface NodeAttributes {
  kind: 'crossing' | 'rail_crossing' | 'lift' | null;
  foot: Access;
  car: Access;
  obstacle: Obstacle | null;
  isWheelchairBarred: boolean;
  stepCount: number | null;
  /** Unsigned, as for a way. */
  slopePercent: number | null;
  widthCm: number | null;
  kerbCm: number | null;
  control: CrossingControl | null;
  hasSound: boolean | null;
  hasTactilePaving: boolean | null;
}

const OBSTACLES = new Map<string | undefined, Obstacle>([
  ['step', 'steps'],
  ['stile', 'stile'],
  ['horse_stile', 'stile'],
  ['turnstile', 'turnstile'],
  ['full-height_turnstile', 'turnstile'],
  ['city_wall', 'barrier'],
  ['debris', 'barrier'],
  ['ditch', 'barrier'],
  ['fence', 'barrier'],
  ['guard_rail', 'barrier'],
  ['hedge', 'barrier'],
  ['kissing_gate', 'barrier'],
  ['log', 'barrier'],
  ['retaining_wall', 'barrier'],
  ['wall', 'barrier'],
]);

/** Every other barrier stops cars, unless a tag for cars says otherwise. */
const DRIVABLE_BARRIERS = new Set([
  'arch',
  'border_control',
  'bump_gate',
  'cattle_grid',
  'entrance',
  'gate',
  'hampshire_gate',
  'height_restrictor',
  'kerb',
  'lift_gate',
  'no',
  'sally_port',
  'sliding_gate',
  'swing_gate',
  'toll_booth',
]);

function readKind(tags: OsmTags): NodeAttributes['kind'] {
  if (isLift(tags)) {
    return 'lift';
  }
  if (tags.railway?.endsWith('crossing')) {
    return 'rail_crossing';
  }
  return isSet(tags.crossing) ||
    (tags.highway === 'crossing' && tags.crossing !== 'no')
    ? 'crossing'
    : null;
}

function readObstacle(tags: OsmTags): Obstacle | null {
  const hasRamp = tags['ramp:wheelchair'] === 'yes';
  if (tags.highway === 'steps' && !hasRamp) {
    return 'steps';
  }
  if (tags.wheelchair === 'yes' || tags.wheelchair === 'designated') {
    return null;
  }
  if (tags.ford === 'stepping_stones') {
    return 'barrier';
  }
  return (
    OBSTACLES.get(tags.barrier) ??
    (readStepCount(tags) && !hasRamp ? 'steps' : null)
  );
}

/** On any other node, such as a car park, access tags describe that feature and not the way. */
function isPassage(tags: OsmTags): boolean {
  return isSet(tags.barrier ?? tags.entrance ?? tags.door) || isLift(tags);
}

function readNodeAccess(tags: OsmTags): {foot: Access; car: Access} {
  if (isDefunctLift(tags)) {
    return {foot: 'no', car: 'yes'};
  }
  if (!isPassage(tags)) {
    return {foot: 'yes', car: 'yes'};
  }
  if (tags.locked === 'yes') {
    return {foot: 'no', car: 'no'};
  }
  const access =
    parseAccess(tags.access) ?? (tags.entrance === 'emergency' ? 'no' : 'yes');
  const isDrivable = !tags.barrier || DRIVABLE_BARRIERS.has(tags.barrier);
  return {
    foot: parseAccess(tags.foot) ?? access,
    car: readCarAccess(tags) ?? (isDrivable ? access : 'no'),
  };
}

const ROUTING_KEYS = [
  'highway',
  'barrier',
  'entrance',
  'door',
  'kerb',
  'kerb:height',
  'step_count',
  'incline',
  'ford',
  'wheelchair',
  'crossing',
  'railway',
  'tactile_paving',
  'traffic_signals:sound',
];

/** A quick test that spares `readNodeAttributes` the shops, trees and addresses. */
export function hasRoutingTags(tags: OsmTags): boolean {
  return (
    ROUTING_KEYS.some(key => tags[key] !== undefined) || isDefunctLift(tags)
  );
}

export function readNodeAttributes(tags: OsmTags): NodeAttributes {
  const {foot, car} = readNodeAccess(tags);
  // The `kerb` and `wheelchair` tags of a stop describe boarding.
  const isStop = tags.highway === 'bus_stop' || isSet(tags.public_transport);
  const inclinePercent = parseSteepestPercent(tags.incline);
  return {
    kind: readKind(tags),
    foot,
    car,
    obstacle: readObstacle(tags),
    isWheelchairBarred: tags.wheelchair === 'no' && !isStop,
    stepCount: readStepCount(tags),
    slopePercent: inclinePercent === null ? null : Math.abs(inclinePercent),
    // The `width` of a bollard is that of the post, not of the gap.
    widthCm: readWidthCm(
      tags.barrier === 'bollard' ? {...tags, width: undefined} : tags,
    ),
    kerbCm: isStop ? null : readKerbCm(tags),
    control: readCrossingControl(tags),
    hasSound: readHasSound(tags),
    hasTactilePaving: readHasTactilePaving(tags),
  };
}
