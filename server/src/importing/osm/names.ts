import type {LocalizedText} from '../../catalogue/records';
import type {OsmTags} from './elements';
import {memoize} from './memoize';

const HAN_CHARACTER = /\p{Script=Han}/u;
const LATIN_WORD = /\p{Script=Latin}{2}/u;
/** A block or unit label, such as `II`, `B2` or `(E7)`. */
const UNIT_LABEL = /^[(（]?(?:[IVX]+|[A-Z]?\d+[A-Z]?|[A-Z])[)）]?$/;
/** Matches between the halves of `葉家圍Pátio do Ip`. */
const MISSING_SPACE =
  /(?<=\p{Script=Han}[)）]?)(?=\p{Lu}\p{Ll}\P{Script=Han}* \P{Script=Han}+$)/u;
const OUTER_SEPARATORS = /^[\s/|;,–-]+|[\s/|;,–-]+$/g;
const NAME_KEY =
  /^(?:(?:alt|official|short|old|loc|int|nat|reg)_name|name|brand)(?::[a-z]{2,3}(?:[-_]\w+)*)?$/;

export function hasHanCharacter(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

function joinWords(words: string[]): string {
  return words
    .join(' ')
    .replace(OUTER_SEPARATORS, '')
    .replace(/^\(([^()]*)\)$/, '$1');
}

/** Splits a name that joins two scripts, such as `媽閣 Barra`. */
function splitScripts(name: string): Partial<LocalizedText> {
  if (!hasHanCharacter(name)) {
    return {en: name};
  }
  const words = name
    .replaceAll(' )', ')')
    .replace(MISSING_SPACE, ' ')
    .split(/\s+/);
  let latinStart = words.findLastIndex(hasHanCharacter) + 1;
  // In `豐順新邨 V Fong Son San Chun V`, each half ends with the label.
  if (
    UNIT_LABEL.test(words[latinStart] ?? '') &&
    words.includes(words[latinStart], latinStart + 1)
  ) {
    latinStart++;
  }
  const suffixWords = words.slice(latinStart);
  if (isLatinName(suffixWords)) {
    return {
      zh: joinWords(words.slice(0, latinStart)),
      en: joinWords(suffixWords),
    };
  }
  const hanStart = words.findIndex(hasHanCharacter);
  const prefixWords = words.slice(0, hanStart);
  return isLatinName(prefixWords)
    ? {zh: joinWords(words.slice(hanStart)), en: joinWords(prefixWords)}
    : {zh: name};
}

const splitName = memoize(name => splitScripts(name.trim()));

/** Returns false for a bare code, such as `JM8` or `II`. */
function isLatinName(words: string[]): boolean {
  return words.some(
    word => LATIN_WORD.test(word) && !/^\W*(?:[IVX]+|[A-Z]+\d+)\W*$/.test(word),
  );
}

/** A tag may list alternatives, separated by semicolons. */
function getFirstValue(values: string): string {
  const end = values.indexOf(';');
  return end > 0 ? values.slice(0, end).trim() : values;
}

function getEnglishTag({'name:en': name}: OsmTags): string | undefined {
  return name && (splitName(name).en ?? name);
}

/** Removes `englishName` if a mapper joined it on. Other Latin text, as in `Shell 油站`, stays. */
function getChineseTag(
  {'name:zh': name}: OsmTags,
  englishName?: string,
): string | undefined {
  const {zh, en} = name ? splitName(name) : {};
  return zh && en === englishName ? zh : name;
}

/** Returns the display name in each language, or null if `tags` has no name. */
export function getLocalizedName(tags: OsmTags): LocalizedText | null {
  const local = tags.name ? splitName(tags.name) : {};
  // Beside Chinese, Portuguese is Macau's second official name. Elsewhere it is a translation.
  const en = getEnglishTag(tags) || (local.zh && tags['name:pt']) || local.en;
  const zh =
    getChineseTag(tags, en) ||
    local.zh ||
    tags['name:zh-Hans'] ||
    tags['name:zh-Hant'];
  const fallback = local.en || zh || en;
  return fallback
    ? {zh: getFirstValue(zh || fallback), en: getFirstValue(en || fallback)}
    : null;
}

/** Returns the name on the sign, which duplicates share even if only one is translated. */
export function getLocalName(
  tags: OsmTags,
  displayName: LocalizedText,
): string {
  const local = tags.name ? splitName(tags.name) : {};
  return local.zh || local.en || displayName.zh;
}

/** Returns the value of every name tag: translations, alternatives and the brand. */
export function getNameValues(tags: OsmTags): string[] {
  const values: string[] = [];
  for (const key in tags) {
    const value = NAME_KEY.test(key) && tags[key];
    if (value && !values.includes(value)) {
      values.push(value);
    }
  }
  return values;
}

/** Splits the value of a name tag into single names in one script each. */
export function splitNameValue(value: string): string[] {
  return value.includes(';')
    ? value.split(';').flatMap(splitNameValue)
    : Object.values(splitName(value));
}
