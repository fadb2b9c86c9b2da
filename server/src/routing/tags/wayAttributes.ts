import type {OsmTags} from '../../importing/osm/elements';
import {isDefunctLift, isLift} from '../../importing/osm/lifts';
import {parseLengthCm} from '../../importing/osm/measurements';
import {
  type Access,
  type Direction,
  isRoundabout,
  parseAccess,
  readCarAccess,
  readCarDirection,
  readFootDirection,
} from './access';
import {
  type CrossingControl,
  readCrossingControl,
  readHasSound,
  readHasTactilePaving,
} from './crossing';
import {
  type Pavement,
  readPavement,
  readSpeedKmh,
  ROAD_TYPES,
  type RoadClass,
} from './roads';
import {
  getPavementKeys,
  readPavementTag,
  readSurface,
  type Surface,
} from './surface';
import {
  isSet,
  parseLevel,
  parseSteepestPercent,
  readKerbCm,
  readStepCount,
  readWidthCm,
} from './values';

export type WayKind =
  | 'street'
  | 'driveway'
  | 'pavement'
  | 'crossing'
  | 'footway'
  | 'cycleway'
  | 'trail'
  | 'square'
  | 'platform'
  | 'steps'
  | 'escalator'
  | 'moving_walkway'
  | 'lift';

/** What routing reads from the tags of a way. Null means that the tags are silent. */
export interface WayAttributes {
  kind: WayKind;
  foot: Access;
  car: Access;
  footDirection: Direction;
  carDirection: Direction;
  /** Null for a way that is not a road. */
  roadClass: RoadClass | null;
  pavement: Pavement;
  speedKmh: number;
  isRoundabout: boolean;
  structure: 'bridge' | 'tunnel' | 'indoor' | null;
  level: number | null;
  /** A ramp, or steps with a wheelchair ramp alongside. */
  hasRamp: boolean;
  stepCount: number | null;
  /** Whether the way climbs in the order of its nodes. */
  isUphill: boolean | null;
  /** Unsigned. Infinity for `incline=steep`, which is over every limit. */
  slopePercent: number | null;
  widthCm: number | null;
  kerbCm: number | null;
  surface: Surface;
  wheelchair: 'no' | 'limited' | null;
  control: CrossingControl | null;
  hasSound: boolean | null;
  hasTactilePaving: boolean | null;
}

const PATH_KINDS = new Map<string | undefined, WayKind>([
  ['footway', 'footway'],
  ['pedestrian', 'footway'],
  ['corridor', 'footway'],
  ['cycleway', 'cycleway'],
  ['path', 'trail'],
  ['track', 'trail'],
  ['bridleway', 'trail'],
]);

const DRIVEWAY_SERVICES = new Set<string | undefined>([
  'driveway',
  'parking_aisle',
  'drive-through',
  'emergency_access',
]);

const PAVEMENT_WIDTH_KEYS = getPavementKeys('width');
const PAVEMENT_INCLINE_KEYS = getPavementKeys('incline');
const PAVEMENT_WHEELCHAIR_KEYS = getPavementKeys('wheelchair');

function readPathKind(tags: OsmTags, defaultKind: WayKind): WayKind {
  if (tags.area === 'yes' || tags.type === 'multipolygon') {
    return 'square';
  }
  if (isSet(tags.conveying)) {
    return readIncline(tags).isUphill === null ? 'moving_walkway' : 'escalator';
  }
  const subtype = tags.footway ?? tags.path ?? tags.cycleway;
  if (subtype === 'steps' || tags.steps === 'yes' || readStepCount(tags)) {
    return 'steps';
  }
  if (subtype === 'crossing') {
    return 'crossing';
  }
  return subtype === 'sidewalk' ? 'pavement' : defaultKind;
}

function readKind(tags: OsmTags): WayKind | null {
  if (isLift(tags)) {
    return isDefunctLift(tags) ? null : 'lift';
  }
  const {highway} = tags;
  if (highway === undefined || highway === 'platform') {
    return highway ||
      tags.railway === 'platform' ||
      tags.public_transport === 'platform'
      ? 'platform'
      : null;
  }
  if (ROAD_TYPES.has(highway)) {
    return DRIVEWAY_SERVICES.has(tags.service) ? 'driveway' : 'street';
  }
  if (highway === 'steps') {
    return isSet(tags.conveying) || isSet(tags.escalator)
      ? 'escalator'
      : 'steps';
  }
  if (highway === 'escalator') {
    return 'escalator';
  }
  const pathKind = PATH_KINDS.get(highway);
  return pathKind ? readPathKind(tags, pathKind) : null;
}

function readWayFootAccess(tags: OsmTags): Access {
  const isMotorRoad =
    tags.highway?.startsWith('motorway') || tags.motorroad === 'yes';
  return (
    parseAccess(tags.foot) ??
    (isMotorRoad ? 'no' : (parseAccess(tags.access) ?? 'yes'))
  );
}

function readWayCarAccess(tags: OsmTags, kind: WayKind): Access {
  // The direction of a reversible road depends on the time of day.
  if (tags.oneway === 'reversible' || kind === 'square') {
    return 'no';
  }
  const access = readCarAccess(tags);
  if (tags.highway === 'pedestrian' || tags.service === 'emergency_access') {
    return access ?? 'no';
  }
  if (tags.highway === 'track') {
    return access ?? parseAccess(tags.access) ?? 'private';
  }
  return ROAD_TYPES.has(tags.highway)
    ? (access ?? parseAccess(tags.access) ?? 'yes')
    : 'no';
}

function readStructure(tags: OsmTags): WayAttributes['structure'] {
  if (isSet(tags.indoor) || tags.highway === 'corridor') {
    return 'indoor';
  }
  // A passage through a building is at street level.
  if (isSet(tags.tunnel) && !tags.tunnel?.startsWith('building_')) {
    return 'tunnel';
  }
  if (isSet(tags.bridge)) {
    return 'bridge';
  }
  const levels = tags.level?.split(';') ?? [];
  const joinsOtherFloors =
    levels.length > 1 && levels.every(level => parseLevel(level));
  return joinsOtherFloors ? 'indoor' : null;
}

function readHasRamp(tags: OsmTags, kind: WayKind): boolean {
  if (kind === 'escalator' || ROAD_TYPES.has(tags.highway)) {
    return false;
  }
  return (
    tags['ramp:wheelchair'] === 'yes' ||
    (kind !== 'steps' && (tags.ramp === 'yes' || tags.footway === 'ramp'))
  );
}

function readIncline(tags: OsmTags) {
  const incline = readPavementTag(tags, PAVEMENT_INCLINE_KEYS) ?? tags.incline;
  const percent = parseSteepestPercent(incline);
  if (percent === null) {
    const hasDirection = incline === 'up' || incline === 'down';
    return {
      isUphill: hasDirection ? incline === 'up' : null,
      slopePercent: null,
    };
  }
  const hasSign = percent !== 0 && Number.isFinite(percent);
  return {
    isUphill: hasSign ? percent > 0 : null,
    slopePercent: Math.abs(percent),
  };
}

/** Returns null for a way that nobody may use. */
export function readWayAttributes(tags: OsmTags): WayAttributes | null {
  const kind = readKind(tags);
  if (!kind) {
    return null;
  }
  const foot = readWayFootAccess(tags);
  const car = readWayCarAccess(tags, kind);
  if (foot === 'no' && car === 'no') {
    return null;
  }
  const roadClass = ROAD_TYPES.get(tags.highway)?.roadClass ?? null;
  const {isUphill, slopePercent} = readIncline(tags);
  const wheelchair =
    readPavementTag(tags, PAVEMENT_WHEELCHAIR_KEYS) ?? tags.wheelchair;
  // The kerb of a road or a platform runs alongside it, not across it.
  const hasKerbAlongside = roadClass !== null || kind === 'platform';
  return {
    kind,
    foot,
    car,
    footDirection: readFootDirection(tags),
    carDirection: readCarDirection(tags),
    roadClass,
    pavement: readPavement(tags),
    speedKmh: readSpeedKmh(tags),
    isRoundabout: isRoundabout(tags),
    structure: readStructure(tags),
    level: parseLevel(tags.level),
    hasRamp: readHasRamp(tags, kind),
    stepCount: readStepCount(tags),
    isUphill,
    slopePercent,
    widthCm:
      parseLengthCm(readPavementTag(tags, PAVEMENT_WIDTH_KEYS)) ||
      readWidthCm(tags),
    kerbCm: hasKerbAlongside ? null : readKerbCm(tags),
    surface: readSurface(tags),
    wheelchair:
      wheelchair === 'no' || wheelchair === 'limited' ? wheelchair : null,
    control: readCrossingControl(tags),
    hasSound: readHasSound(tags),
    hasTactilePaving: readHasTactilePaving(tags),
  };
}

export function isRoad(way: WayAttributes): boolean {
  return way.roadClass !== null;
}

export function canBeArea({kind}: WayAttributes): boolean {
  return kind === 'square' || kind === 'platform' || kind === 'lift';
}

export function isStairway(way: WayAttributes): boolean {
  return way.kind === 'steps' || way.kind === 'escalator';
}

export function isOnGround(way: WayAttributes): boolean {
  return way.structure === null && !way.level;
}
