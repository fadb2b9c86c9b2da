import type {FacilityRecord, LocalizedText, StoredPlace} from './records';
import type {FacilityRow, PlaceRow} from './tables';

/** Equal translations share one string, which saves memory in a large city. */
function toLocalizedText(zh: string, en: string): LocalizedText {
  return {zh, en: en === zh ? zh : en};
}

export function toPlaceRecord(row: PlaceRow): StoredPlace {
  return {
    id: row.id,
    name: toLocalizedText(row.name_zh, row.name_en),
    lat: row.lat,
    lon: row.lon,
    address: toLocalizedText(row.address_zh, row.address_en),
    serviceType: row.service_type,
    access: {
      entrance: row.entrance_access,
      toilet: row.toilet_access,
      parking: row.parking_access,
    },
    lastVerified: row.last_verified,
    entrances: row.entrances,
    elementKeys: row.element_keys,
  };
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
