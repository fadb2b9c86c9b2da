import type {PlaceAccess} from '@evenway/contract';

import type {FacilityRecord, LocalizedText, StoredPlace} from './records';
import type {FacilityRow, PlaceRow} from './tables';

/** Equal translations share one string, which saves memory in a large city. */
function toLocalizedText(zh: string, en: string): LocalizedText {
  return {zh, en: en === zh ? zh : en};
}

const accessByKey = new Map<string, PlaceAccess>();

/** Places with equal access share one object. */
function toPlaceAccess({
  entrance_access: entrance,
  toilet_access: toilet,
  parking_access: parking,
}: PlaceRow): PlaceAccess {
  const key = `${entrance} ${toilet} ${parking}`;
  const access = accessByKey.get(key) ?? {entrance, toilet, parking};
  accessByKey.set(key, access);
  return access;
}

export function toPlaceRecord(row: PlaceRow): StoredPlace {
  return {
    id: row.id,
    name: toLocalizedText(row.name_zh, row.name_en),
    lat: row.lat,
    lon: row.lon,
    address: toLocalizedText(row.address_zh, row.address_en),
    serviceType: row.service_type,
    access: toPlaceAccess(row),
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
