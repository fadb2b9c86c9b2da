import {getDistanceM} from '@evenway/contract';

import type {FacilityRecord} from '../../catalogue/records';
import type {SurveyEntry, SurveyFields} from '../../survey/surveyEntries';
import type {IdentifiedRow} from './groupRows';
import {RowError, type RowFields} from './surveyRows';

const MAX_CORRECTION_DISTANCE_M = 100;

/** What the database holds under the id of a row. */
interface StoredState {
  mapFacility?: FacilityRecord;
  entry?: SurveyEntry;
  /** The facility as it is served, with `entry` applied. */
  facility?: FacilityRecord;
}

function createBlankFacility({id, fields}: IdentifiedRow): FacilityRecord {
  const {category, lat, lon} = fields;
  if (category === undefined || lat === undefined || lon === undefined) {
    throw new RowError(
      'the row names no existing id, and a new facility needs category, lat and lon',
      category === undefined ? 'category' : 'lat',
    );
  }
  return {
    id,
    category,
    lat,
    lon,
    name: {zh: '', en: ''},
    address: {zh: '', en: ''},
    attributes: {},
    status: 'unknown',
    lastVerified: null,
    photoPaths: [],
    elementKeys: [],
  };
}

function hasName(facility: FacilityRecord | undefined, name: string): boolean {
  return name === facility?.name.zh || name === facility?.name.en;
}

/** A `name` that repeats one current translation leaves the other one intact. */
function resolveName(
  {name, ...fields}: RowFields,
  facility: FacilityRecord | undefined,
): SurveyFields {
  return name === undefined || hasName(facility, name)
    ? fields
    : {nameZh: name, nameEn: name, ...fields};
}

/** Detects two surveys that use one id, such as `1`, for different facilities. */
function assertSameFacility(fields: SurveyFields, facility: FacilityRecord) {
  const {lat, lon, category} = {...facility, ...fields};
  const name = fields.nameZh ?? fields.nameEn ?? facility.name.zh;
  const distanceM = Math.round(getDistanceM(facility, {lat, lon}));
  const isRelabelled =
    category !== facility.category || !hasName(facility, name);
  if (isRelabelled && distanceM > MAX_CORRECTION_DISTANCE_M) {
    throw new RowError(
      `an earlier survey gave the id "${facility.id}" to "${facility.name.en}", ${distanceM} m away; use another id, or --replace to discard earlier surveys`,
      'id',
    );
  }
}

/** Returns the entry that results from applying `row` to the stored state. */
export function buildEntry(
  row: IdentifiedRow,
  {mapFacility, entry, facility}: StoredState,
): SurveyEntry {
  const fields = resolveName(row.fields, facility);
  if (facility && !mapFacility) {
    assertSameFacility(fields, facility);
  }
  return {
    id: row.id,
    fields: {...entry?.fields, ...fields},
    fallback: mapFacility
      ? {...mapFacility, elementKeys: []}
      : (entry?.fallback ?? createBlankFacility(row)),
  };
}
