import {
  type Coordinate,
  maneuverSchema,
  type Route,
  type Step,
} from '@evenway/contract';

import {
  BUFFER_BYTE_COUNT,
  copyBytes,
  createFragment,
  writeByte,
  writeDegrees,
  writeFragment,
  writeInteger,
  writeRawJson,
  writeText,
} from './jsonBuffer';

const [COMMA, OPEN_BRACKET, CLOSE_BRACKET, CLOSE_BRACE, QUOTE] =
  Buffer.from(',[]}"');
const GEOMETRY_KEY = createFragment(',"geometry":');
const STEPS_KEY = createFragment(',"steps":');
const INSTRUCTION_KEY = createFragment('{"instruction":"');
const DISTANCE_KEY = createFragment('","distanceM":');
const LAT_KEY = createFragment(',"lat":');
const LON_KEY = createFragment(',"lon":');
const MANEUVERS = maneuverSchema.options;
const MANEUVER_FIELDS = MANEUVERS.map(maneuver =>
  createFragment(`,"maneuver":"${maneuver}"`),
);
const HAS_PANORAMA = createFragment(',"panoramaAvailable":true');
const NO_PANORAMA = createFragment(',"panoramaAvailable":false');
const GEOMETRY_INDEX_KEY = createFragment(',"geometryIndex":');
const BEARING_KEY = createFragment(',"bearing":');
const STREET_KEY = createFragment(',"street":"');
const NO_STREET = createFragment(',"street":null');
const LEFT_TURN = createFragment(',"turnSide":"left"');
const RIGHT_TURN = createFragment(',"turnSide":"right"');

/** A control character is escaped as `\u0000`. */
const MAX_BYTES_PER_CHARACTER = 6;
const MAX_COORDINATE_BYTE_COUNT = '[-179.1234567,-89.1234567],'.length;
/** Generous for the keys and numbers of a step, or the punctuation of a route. */
const MAX_OBJECT_BYTE_COUNT = 500;

/** Returns the JSON of a route's smaller fields, without the closing brace. */
function serializeSummary(route: Route): string {
  const summary: Omit<Route, 'geometry' | 'steps'> = {
    id: route.id,
    mode: route.mode,
    distanceM: route.distanceM,
    durationS: route.durationS,
    warnings: route.warnings,
    unknownSlopeM: route.unknownSlopeM,
    unknownSurfaceM: route.unknownSurfaceM,
    unknownKerbCount: route.unknownKerbCount,
    endsAt: route.endsAt,
    originGapM: route.originGapM,
    destinationGapM: route.destinationGapM,
    target: route.target,
    notice: route.notice,
  };
  return JSON.stringify(summary).slice(0, -1);
}

function getMaxByteCount({geometry, steps}: Route, summary: string): number {
  let characterCount = summary.length;
  for (const {instruction, street} of steps) {
    characterCount += instruction.length + (street?.length ?? 0);
  }
  return (
    characterCount * MAX_BYTES_PER_CHARACTER +
    geometry.length * MAX_COORDINATE_BYTE_COUNT +
    (steps.length + 1) * MAX_OBJECT_BYTE_COUNT
  );
}

function writeSeparator(offset: number, itemIndex: number): number {
  return writeByte(offset, itemIndex === 0 ? OPEN_BRACKET : COMMA);
}

function writeGeometry(startOffset: number, geometry: Coordinate[]): number {
  let offset = startOffset;
  for (let index = 0; index < geometry.length; index++) {
    offset = writeSeparator(offset, index);
    for (let axis = 0; axis < 2; axis++) {
      offset = writeDegrees(
        writeSeparator(offset, axis),
        geometry[index][axis],
      );
    }
    offset = writeByte(offset, CLOSE_BRACKET);
  }
  return writeByte(offset, CLOSE_BRACKET);
}

function writeStep(startOffset: number, step: Step): number {
  let offset = writeFragment(startOffset, INSTRUCTION_KEY);
  offset = writeText(offset, step.instruction);
  offset = writeInteger(writeFragment(offset, DISTANCE_KEY), step.distanceM);
  offset = writeDegrees(writeFragment(offset, LAT_KEY), step.lat);
  offset = writeDegrees(writeFragment(offset, LON_KEY), step.lon);
  offset = writeFragment(
    offset,
    MANEUVER_FIELDS[MANEUVERS.indexOf(step.maneuver)],
  );
  offset = writeFragment(
    offset,
    step.panoramaAvailable ? HAS_PANORAMA : NO_PANORAMA,
  );
  offset = writeFragment(offset, GEOMETRY_INDEX_KEY);
  offset = writeInteger(offset, step.geometryIndex);
  offset = writeInteger(writeFragment(offset, BEARING_KEY), step.bearing);
  if (step.street === null) {
    offset = writeFragment(offset, NO_STREET);
  } else {
    offset = writeText(writeFragment(offset, STREET_KEY), step.street);
    offset = writeByte(offset, QUOTE);
  }
  if (step.turnSide) {
    offset = writeFragment(
      offset,
      step.turnSide === 'left' ? LEFT_TURN : RIGHT_TURN,
    );
  }
  return writeByte(offset, CLOSE_BRACE);
}

function writeRoute(
  startOffset: number,
  {geometry, steps}: Route,
  summary: string,
): number {
  let offset = writeRawJson(startOffset, summary);
  offset = writeGeometry(writeFragment(offset, GEOMETRY_KEY), geometry);
  offset = writeFragment(offset, STEPS_KEY);
  for (let index = 0; index < steps.length; index++) {
    offset = writeStep(writeSeparator(offset, index), steps[index]);
  }
  return writeByte(writeByte(offset, CLOSE_BRACKET), CLOSE_BRACE);
}

/**
 * Returns the UTF-8 JSON of one or more routes. With `JSON.stringify`, the
 * coordinates and steps would take as long as the search for them.
 */
export function serializeRoutes(routes: Route[]): Buffer {
  let offset = 0;
  for (let index = 0; index < routes.length; index++) {
    const summary = serializeSummary(routes[index]);
    if (offset + getMaxByteCount(routes[index], summary) > BUFFER_BYTE_COUNT) {
      return Buffer.from(JSON.stringify(routes));
    }
    offset = writeRoute(writeSeparator(offset, index), routes[index], summary);
  }
  return copyBytes(writeByte(offset, CLOSE_BRACKET));
}
