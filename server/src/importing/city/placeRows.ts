import type {LatLon, PlaceAccess} from '@evenway/contract';
import {pinyin} from 'pinyin-pro';

import type {PlaceKind} from '../../catalogue/placeKinds';
import type {Entrance, LocalizedText} from '../../catalogue/records';
import {normalizeText} from '../../catalogue/search/normalizeText';
import {buildSearchText} from '../../catalogue/search/searchText';
import {compareSpatially} from '../../catalogue/search/TextIndex';
import type {PlaceRow} from '../../catalogue/tables';
import {memoize} from '../osm/memoize';
import {hasHanCharacter, splitNameValue} from '../osm/names';
import {expandNumberRange, NO_ADDRESS} from './addresses';

/** A site, street or address. An omitted field is unknown. */
export interface PlaceDraft {
  /** The first key is the id. */
  elementKeys: string[];
  name: LocalizedText;
  searchNames: string[];
  position: LatLon;
  kind?: PlaceKind;
  address?: LocalizedText;
  access?: PlaceAccess;
  lastVerified?: string | null;
  entrances?: Entrance[];
}

/** Returns the pinyin of a normalised name, and its initials. */
function getRomanizations(name: string): string[] {
  const syllables = pinyin(name, {
    type: 'array',
    toneType: 'none',
    nonZh: 'consecutive',
    v: true,
  })
    .map(syllable => syllable.trim())
    .filter(syllable => syllable !== '');
  return [syllables.join(' '), syllables.map(([initial]) => initial).join('')];
}

const normalizeNameValue = memoize(value =>
  splitNameValue(value).map(normalizeText),
);
const romanizeName = memoize(getRomanizations);

function getAddressTerms({zh, en}: LocalizedText): string[] {
  return (zh === en ? [en] : [zh, en])
    .map(normalizeText)
    .concat(expandNumberRange(en));
}

function createPlaceRow(draft: PlaceDraft, sortIndex: number): PlaceRow {
  const {elementKeys, name, position, kind, address = NO_ADDRESS} = draft;
  const names = [...new Set(draft.searchNames.flatMap(normalizeNameValue))];
  return {
    id: elementKeys[0],
    sort_index: sortIndex,
    name_zh: name.zh,
    name_en: name.en,
    lat: position.lat,
    lon: position.lon,
    address_zh: address.zh,
    address_en: address.en,
    service_type: kind?.serviceType ?? 'other',
    entrance_access: draft.access?.entrance ?? 'unknown',
    toilet_access: draft.access?.toilet ?? 'unknown',
    parking_access: draft.access?.parking ?? 'unknown',
    last_verified: draft.lastVerified ?? null,
    entrances: draft.entrances?.length ? draft.entrances : null,
    element_keys: elementKeys.join(' '),
    search_text: buildSearchText({
      names,
      romanizations: names.filter(hasHanCharacter).flatMap(romanizeName),
      addresses: getAddressTerms(address),
      kind: kind?.id,
    }),
  };
}

export function* createPlaceRows(
  drafts: readonly PlaceDraft[],
): Generator<PlaceRow> {
  const sortedDrafts = drafts.toSorted((a, b) =>
    compareSpatially(a.position, b.position),
  );
  for (const [sortIndex, draft] of sortedDrafts.entries()) {
    yield createPlaceRow(draft, sortIndex);
  }
}
