import type {PlaceAccess} from '@evenway/contract';
import {deserialize, serialize} from 'node:v8';

import {mapBatches} from '../mapBatches';
import type {LocalizedText, StoredPlace} from './records';
import {toLocalizedText} from './rows';
import {SignatureBuilder} from './search/SignatureBuilder';

/** Small enough that indexing one page does not delay requests. */
const PAGE_PLACE_COUNT = 1000;
/** A server builds the signatures of fewer places in a moment, so the importer does not. */
export const MIN_STORED_SIGNATURE_COUNT = 50_000;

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

type PlaceAttributes = Pick<
  StoredPlace,
  'serviceType' | 'access' | 'lastVerified'
>;

/** A change to this layout, or to the search buckets, needs a new `FORMAT_VERSION` of the stored graph. */
interface Page {
  ids: TextColumn;
  /** Empty for a place whose only key is its id. */
  elementKeys: TextColumn;
  /** The distinct names and addresses. A house is named by its address. */
  zhTexts: TextColumn;
  enTexts: TextColumn;
  nameIndexes: number[];
  addressIndexes: number[];
  searchTexts: TextColumn;
  lats: number[];
  lons: number[];
  /** Equal attributes are one object, which V8 serialises once. */
  attributes: PlaceAttributes[];
  entrances: StoredPlace['entrances'][];
}

interface PlacePages {
  placeCount: number;
  /** The arguments of `deserializePage`. */
  pages: Uint8Array[];
  signatureBits?: Int32Array;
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

function deduplicateAttributes(places: StoredPlace[]): PlaceAttributes[] {
  const attributesByKey = new Map<string, PlaceAttributes>();
  return places.map(({serviceType, access, lastVerified}) => {
    const key = `${serviceType} ${formatAccess(access)} ${lastVerified}`;
    const attributes = attributesByKey.get(key) ?? {
      serviceType,
      access,
      lastVerified,
    };
    attributesByKey.set(key, attributes);
    return attributes;
  });
}

function serializePage(entries: PageEntry[]): Uint8Array {
  const places = entries.map(entry => entry.place);
  const textIndexes = new Map<LocalizedText, number>();

  function getTextIndex(text: LocalizedText): number {
    const index = textIndexes.get(text) ?? textIndexes.size;
    textIndexes.set(text, index);
    return index;
  }

  const nameIndexes = places.map(place => getTextIndex(place.name));
  const addressIndexes = places.map(place => getTextIndex(place.address));
  const texts = [...textIndexes.keys()];
  const page: Page = {
    ids: createTextColumn(places.map(place => place.id)),
    elementKeys: createTextColumn(
      places.map(({id, elementKeys}) =>
        elementKeys === id ? '' : elementKeys,
      ),
    ),
    zhTexts: createTextColumn(texts.map(text => text.zh)),
    enTexts: createTextColumn(texts.map(text => text.en)),
    nameIndexes,
    addressIndexes,
    searchTexts: createTextColumn(entries.map(entry => entry.searchText)),
    lats: places.map(place => place.lat),
    lons: places.map(place => place.lon),
    attributes: deduplicateAttributes(places),
    entrances: places.map(place => place.entrances),
  };
  return serialize(page);
}

/** Returns the pages and, for a large city, the signatures. Entries are created one page at a time. */
export function serializePlacePages<Source>(
  sources: readonly Source[],
  createEntry: (source: Source) => PageEntry,
): ArrayBuffer[] {
  const placeCount = sources.length;
  const signatures =
    placeCount < MIN_STORED_SIGNATURE_COUNT
      ? null
      : new SignatureBuilder(placeCount);
  const pages = mapBatches(sources, PAGE_PLACE_COUNT, batch => {
    const entries = batch.map(createEntry);
    entries.forEach(entry => signatures?.addText(entry.searchText));
    return serializePage(entries);
  });
  const placePages: PlacePages = {placeCount, pages: [...pages]};
  const {buffer} = new Uint8Array(serialize(placePages));
  return signatures ? [buffer, signatures.bits.buffer] : [buffer];
}

export function deserializePlacePages(buffers: ArrayBuffer[]): PlacePages {
  // A city from before place pages has none, and is then refused for the format of its graph.
  if (buffers.length === 0) {
    return {placeCount: 0, pages: []};
  }
  return {
    ...deserialize(new Uint8Array(buffers[0])),
    signatureBits: buffers.length > 1 ? new Int32Array(buffers[1]) : undefined,
  };
}

export function deserializePage(bytes: Uint8Array): PageEntry[] {
  const page: Page = deserialize(bytes);
  const texts = page.zhTexts.offsets
    .slice(1)
    .map((_, index) =>
      toLocalizedText(
        readText(page.zhTexts, index),
        readText(page.enTexts, index),
      ),
    );
  return page.attributes.map(({serviceType, access, lastVerified}, index) => {
    const id = readText(page.ids, index);
    const place = {
      id,
      name: texts[page.nameIndexes[index]],
      lat: page.lats[index],
      lon: page.lons[index],
      address: texts[page.addressIndexes[index]],
      serviceType,
      access,
      lastVerified,
      entrances: page.entrances[index],
      elementKeys: readText(page.elementKeys, index) || id,
    };
    return {place, searchText: readText(page.searchTexts, index)};
  });
}
