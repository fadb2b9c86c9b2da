import type {OsmTags} from '../../importing/osm/elements';

export type Transport = 'foot' | 'car';

export function mapTransports<Value>(
  getValue: (transport: Transport) => Value,
): Record<Transport, Value> {
  return {foot: getValue('foot'), car: getValue('car')};
}

/** `private` allows only a trip that starts or ends there. */
export type Access = 'yes' | 'private' | 'no';

/** The direction of travel that a way allows, relative to its node order. */
export type Direction = 'both' | 'forward' | 'backward';

const ACCESS_BY_VALUE = new Map<string, Access>([
  ['yes', 'yes'],
  ['designated', 'yes'],
  ['official', 'yes'],
  ['permissive', 'yes'],
  ['public', 'yes'],
  ['use_sidepath', 'yes'],
  ['customers', 'private'],
  ['delivery', 'private'],
  ['destination', 'private'],
  ['permit', 'private'],
  ['private', 'private'],
  ['residents', 'private'],
  ['restricted', 'private'],
  ['agricultural', 'no'],
  ['bus', 'no'],
  ['emergency', 'no'],
  ['forestry', 'no'],
  ['military', 'no'],
  ['no', 'no'],
  ['psv', 'no'],
]);

/** Returns undefined for a missing or unknown value. Of a list, the first value counts. */
export function parseAccess(value: string | undefined): Access | undefined {
  return value === undefined
    ? undefined
    : ACCESS_BY_VALUE.get(value.split(';')[0]);
}

/** Reads the most specific tag that covers cars, except the general `access`. */
export function readCarAccess(tags: OsmTags): Access | undefined {
  return (
    parseAccess(tags.motorcar) ??
    parseAccess(tags.motor_vehicle) ??
    parseAccess(tags.vehicle)
  );
}

function parseOneway(value: string | undefined): Direction | undefined {
  switch (value) {
    case 'yes':
    case 'true':
    case '1':
      return 'forward';
    case '-1':
    case 'reverse':
      return 'backward';
    case 'no':
      return 'both';
    default:
      return undefined;
  }
}

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

export function readCarDirection(tags: OsmTags): Direction {
  return (
    parseOneway(tags['oneway:motor_vehicle']) ??
    parseOneway(tags.oneway) ??
    (isRoundabout(tags) || tags.highway === 'motorway' ? 'forward' : 'both')
  );
}

export function readFootDirection(tags: OsmTags): Direction {
  return tags.conveying === 'forward' || tags.conveying === 'backward'
    ? tags.conveying
    : (parseOneway(tags['oneway:foot']) ?? 'both');
}
