import type {LatLon, PlaceAccess} from '@evenway/contract';
import {pinyin} from 'pinyin-pro';

import type {PlaceKind} from '../../catalogue/placeKinds';
import {type PageEntry, serializePlacePages} from '../../catalogue/placePages';
import type {Entrance, LocalizedText} from '../../catalogue/records';
import {normalizeText} from '../../catalogue/search/normalizeText';
import {buildSearchText} from '../../catalogue/search/searchText';
import {compareSpatially} from '../../catalogue/search/TextIndex';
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

const UNKNOWN_ACCESS: PlaceAccess = {
  entrance: 'unknown',
  toilet: 'unknown',
  parking: 'unknown',
};

/** Pinyin keyboards have `v` for `ü`. */
const removeTone = memoize(syllable =>
  normalizeText(syllable.replace(/[üǖǘǚǜ]/, 'v')),
);

/** Returns the pinyin of a normalised name, and its initials. */
function getRomanizations(name: string): string[] {
  const syllables = pinyin(name, {type: 'array', nonZh: 'consecutive'})
    .map(removeTone)
    .filter(syllable => syllable !== '');
  return [syllables.join(' '), syllables.map(([initial]) => initial).join('')];
}

const normalizeName = memoize(normalizeText);
const romanizeName = memoize(getRomanizations);

function getAddressTerms({zh, en}: LocalizedText): string[] {
  return (zh === en ? [en] : [zh, en])
    .map(normalizeText)
    .concat(expandNumberRange(en));
}

function getSearchText({
  searchNames,
  address = NO_ADDRESS,
  kind,
}: PlaceDraft): string {
  const names = new Set<string>();
  for (const value of searchNames) {
    for (const name of splitNameValue(value)) {
      names.add(normalizeName(name));
    }
  }
  const romanizations: string[] = [];
  for (const name of names) {
    if (hasHanCharacter(name)) {
      romanizations.push(...romanizeName(name));
    }
  }
  return buildSearchText({
    names: [...names],
    romanizations,
    addresses: getAddressTerms(address),
    kind: kind?.id,
  });
}

function createPageEntry(draft: PlaceDraft): PageEntry {
  const {elementKeys, name, position, kind, address = NO_ADDRESS} = draft;
  return {
    place: {
      id: elementKeys[0],
      name,
      lat: position.lat,
      lon: position.lon,
      address,
      serviceType: kind?.serviceType ?? 'other',
      access: draft.access ?? UNKNOWN_ACCESS,
      lastVerified: draft.lastVerified ?? null,
      entrances: draft.entrances?.length ? draft.entrances : null,
      elementKeys: elementKeys.join(' '),
    },
    searchText: getSearchText(draft),
  };
}

export function serializePlaces(drafts: readonly PlaceDraft[]): ArrayBuffer[] {
  return serializePlacePages(
    drafts.toSorted((a, b) => compareSpatially(a.position, b.position)),
    createPageEntry,
  );
}
