import {FACILITY_CATEGORIES} from '@evenway/contract';

import {i18n} from '@/i18n';

import type {CatalogueItem} from './distance';

/** Removes case, accents and full-width forms. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

const KEYWORDS_BY_CATEGORY = new Map(
  FACILITY_CATEGORIES.map(category => [
    category,
    ['en', 'zh']
      .flatMap(lng => [
        i18n.t(`common.category.${category}`, {lng}),
        i18n.t(`search.categoryKeywords.${category}`, {lng}),
      ])
      .join(' '),
  ]),
);

const searchTextsByItem = new WeakMap<CatalogueItem, string>();

function getSearchText(item: CatalogueItem): string {
  let text = searchTextsByItem.get(item);
  if (text === undefined) {
    const otherText =
      'category' in item
        ? KEYWORDS_BY_CATEGORY.get(item.category)
        : `${item.alternateName ?? ''} ${item.address}`;
    text = normalizeText(`${item.name} ${otherText}`);
    searchTextsByItem.set(item, text);
  }
  return text;
}

/**
 * Returns the `items` that contain every word of `query`. The server cannot
 * search the user's reports, nor anything while the phone is offline.
 */
export function filterByText<Item extends CatalogueItem>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeText(query).split(/\s+/);
  return items.filter(item =>
    words.every(word => getSearchText(item).includes(word)),
  );
}

/** True if `query` is a word for a facility category, such as "toilet". */
export function isCategoryWord(query: string): boolean {
  const word = normalizeText(query);
  return [...KEYWORDS_BY_CATEGORY.values()].some(keywords =>
    normalizeText(keywords).includes(word),
  );
}
