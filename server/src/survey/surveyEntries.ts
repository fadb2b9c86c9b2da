import type {
  FacilityAttributes,
  FacilityCategory,
  FacilityStatus,
} from '@evenway/contract';

import {indexFacilitiesById} from '../catalogue/facilityId';
import {FACILITY_LABELS} from '../catalogue/facilityLabels';
import type {FacilityRecord, LocalizedText} from '../catalogue/records';
import type {Database} from '../db';

/** The values that surveys state. An absent field keeps the map's value. */
export interface SurveyFields extends FacilityAttributes {
  category?: FacilityCategory;
  lat?: number;
  lon?: number;
  nameZh?: string;
  nameEn?: string;
  addressZh?: string;
  addressEn?: string;
  status?: FacilityStatus;
  lastVerified?: string;
  photoPaths?: string[];
}

/** Everything that surveys state about the facility `id`. */
export interface SurveyEntry {
  id: string;
  fields: SurveyFields;
  /** The record that `fields` apply to when the map has no facility `id`. */
  fallback: FacilityRecord;
}

export function loadSurveyEntries(database: Database): Promise<SurveyEntry[]> {
  return database
    .selectFrom('survey_entries')
    .selectAll()
    .orderBy('id')
    .execute();
}

/** Overrides `text`. A language that is still empty takes the other's value. */
function overrideText(
  text: LocalizedText,
  zh = text.zh,
  en = text.en,
): LocalizedText {
  // The catalogue keys its stored search texts by the identity of a name.
  const isUnchanged = zh === text.zh && en === text.en;
  return isUnchanged ? text : {zh: zh || en, en: en || zh};
}

function applySurveyFields(
  facility: FacilityRecord,
  fields: SurveyFields,
): FacilityRecord {
  const {attributes} = facility;
  const category = fields.category ?? facility.category;
  const name = overrideText(facility.name, fields.nameZh, fields.nameEn);
  return {
    ...facility,
    category,
    lat: fields.lat ?? facility.lat,
    lon: fields.lon ?? facility.lon,
    name: name.zh ? name : FACILITY_LABELS[category],
    address: overrideText(facility.address, fields.addressZh, fields.addressEn),
    attributes: {
      slopePercent: fields.slopePercent ?? attributes.slopePercent,
      doorWidthCm: fields.doorWidthCm ?? attributes.doorWidthCm,
      floor: fields.floor ?? attributes.floor,
      hours: fields.hours ?? attributes.hours,
    },
    status: fields.status ?? facility.status,
    lastVerified: fields.lastVerified ?? facility.lastVerified,
    photoPaths: fields.photoPaths ?? facility.photoPaths,
  };
}

/** Returns `mapFacilities` with the updates and additions of `entries`. */
export function applySurveyEntries(
  mapFacilities: readonly FacilityRecord[],
  entries: readonly SurveyEntry[],
): FacilityRecord[] {
  const mapFacilitiesById = indexFacilitiesById(mapFacilities);
  const facilitiesById = new Map(
    mapFacilities.map(facility => [facility.id, facility]),
  );
  // A re-import may merge a surveyed facility into another. Later surveys are
  // stored under the merged facility's own id, so that entry applies last.
  const orderedEntries = [
    ...entries.filter(entry => !facilitiesById.has(entry.id)),
    ...entries.filter(entry => facilitiesById.has(entry.id)),
  ];
  for (const entry of orderedEntries) {
    const id = mapFacilitiesById.get(entry.id)?.id ?? entry.id;
    const facility = facilitiesById.get(id) ?? entry.fallback;
    facilitiesById.set(id, applySurveyFields(facility, entry.fields));
  }
  return [...facilitiesById.values()];
}
