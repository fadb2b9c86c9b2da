import type {PlaceAccess} from '@evenway/contract';
import {deserialize, serialize} from 'node:v8';

import type {StoredPlace} from './records';
import {toLocalizedText} from './rows';

/** Small enough that indexing one page does not delay requests. */
export const PAGE_PLACE_COUNT = 1000;

export interface PageEntry {
  place: StoredPlace;
  /** The result of `buildSearchText`. */
  searchText: string;
}

/** Strings joined into one, which is far quicker to read than each alone. */
interface TextColumn {
  text: string;
  offsets: number[];
}

type Traits = Pick<StoredPlace, 'serviceType' | 'access' | 'lastVerified'>;

/** A change to this layout needs a new `FORMAT_VERSION` of the stored graph. */
interface Page {
  ids: TextColumn;
  zhNames: TextColumn;
  enNames: TextColumn;
  zhAddresses: TextColumn;
  enAddresses: TextColumn;
  elementKeys: TextColumn;
  searchTexts: TextColumn;
  lats: number[];
  lons: number[];
  /** Equal traits are one object, which V8 serialises once. */
  traits: Traits[];
  entrances: StoredPlace['entrances'][];
}

function createTextColumn(values: string[]): TextColumn {
  const offsets = [0];
  values.forEach((value, index) => offsets.push(offsets[index] + value.length));
  return {text: values.join(''), offsets};
}

function readText({text, offsets}: TextColumn, index: number): string {
  return text.slice(offsets[index], offsets[index + 1]);
}

function formatAccess({entrance, toilet, parking}: PlaceAccess): string {
  return `${entrance} ${toilet} ${parking}`;
}

function shareTraits(places: StoredPlace[]): Traits[] {
  const traitsByKey = new Map<string, Traits>();
  return places.map(({serviceType, access, lastVerified}) => {
    const key = `${serviceType} ${formatAccess(access)} ${lastVerified}`;
    const traits = traitsByKey.get(key) ?? {serviceType, access, lastVerified};
    traitsByKey.set(key, traits);
    return traits;
  });
}

export function serializePlacePage(entries: PageEntry[]): ArrayBuffer {
  const places = entries.map(entry => entry.place);
  const page: Page = {
    ids: createTextColumn(places.map(place => place.id)),
    zhNames: createTextColumn(places.map(place => place.name.zh)),
    enNames: createTextColumn(places.map(place => place.name.en)),
    zhAddresses: createTextColumn(places.map(place => place.address.zh)),
    enAddresses: createTextColumn(places.map(place => place.address.en)),
    elementKeys: createTextColumn(places.map(place => place.elementKeys)),
    searchTexts: createTextColumn(entries.map(entry => entry.searchText)),
    lats: places.map(place => place.lat),
    lons: places.map(place => place.lon),
    traits: shareTraits(places),
    entrances: places.map(place => place.entrances),
  };
  return new Uint8Array(serialize(page)).buffer;
}

export function parsePlacePage(buffer: ArrayBuffer): PageEntry[] {
  const page: Page = deserialize(new Uint8Array(buffer));
  return page.traits.map(({serviceType, access, lastVerified}, index) => ({
    place: {
      id: readText(page.ids, index),
      name: toLocalizedText(
        readText(page.zhNames, index),
        readText(page.enNames, index),
      ),
      lat: page.lats[index],
      lon: page.lons[index],
      address: toLocalizedText(
        readText(page.zhAddresses, index),
        readText(page.enAddresses, index),
      ),
      serviceType,
      access,
      lastVerified,
      entrances: page.entrances[index],
      elementKeys: readText(page.elementKeys, index),
    },
    searchText: readText(page.searchTexts, index),
  }));
}

/** Every page but the last is full. */
export function countPlaces(pages: ArrayBuffer[]): number {
  const lastPage = pages.at(-1);
  return lastPage
    ? (pages.length - 1) * PAGE_PLACE_COUNT + parsePlacePage(lastPage).length
    : 0;
}
