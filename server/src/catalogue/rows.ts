import type {FacilityRecord, LocalizedText} from './records';
import type {FacilityRow} from './tables';

/** Equal translations share one string, which saves memory in a large city. */
export function toLocalizedText(zh: string, en: string): LocalizedText {
  return {zh, en: en === zh ? zh : en};
}

export function toFacilityRecord(row: FacilityRow): FacilityRecord {
  return {
    id: row.id,
    category: row.category,
    name: toLocalizedText(row.name_zh, row.name_en),
    lat: row.lat,
    lon: row.lon,
    address: toLocalizedText(row.address_zh, row.address_en),
    attributes: row.attributes,
    status: row.status,
    lastVerified: row.last_verified,
    photoPaths: [],
    elementKeys: row.element_keys.split(' '),
  };
}
