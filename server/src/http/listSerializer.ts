import type {Language} from '@evenway/contract';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** Unlike `Buffer.from`, its results do not retain Node.js's shared 8 KiB pool. */
const encoder = new TextEncoder();

/** A record, and the value of the one field that depends on the request. */
type ListItem<Source> = readonly [record: Source, value: unknown];

/**
 * Returns a function that serialises records as a JSON array of
 * `{...localize(record, language), [fieldName]: value}`.
 *
 * Serialising hundreds of records takes ten times as long as finding them, so
 * the bytes of each immutable record are cached for as long as it lives.
 */
export function createListSerializer<Source extends object>(
  localize: (record: Source, language: Language) => object,
  fieldName: string,
): (items: readonly ListItem<Source>[], language: Language) => Buffer {
  const prefixCaches: Record<Language, WeakMap<Source, Uint8Array>> = {
    zh: new WeakMap(),
    en: new WeakMap(),
  };

  /** Returns the JSON of `record` up to the value of `fieldName`. */
  function getPrefix(record: Source, language: Language): Uint8Array {
    let prefix = prefixCaches[language].get(record);
    if (!prefix) {
      const json = JSON.stringify(localize(record, language));
      prefix = encoder.encode(`${json.slice(0, -1)},"${fieldName}":`);
      prefixCaches[language].set(record, prefix);
    }
    return prefix;
  }

  return (items, language) => {
    const chunks: Uint8Array[] = [Buffer.from('[')];
    items.forEach(([record, value], index) => {
      const separator = index < items.length - 1 ? ',' : '';
      chunks.push(
        getPrefix(record, language),
        Buffer.from(`${JSON.stringify(value)}}${separator}`),
      );
    });
    chunks.push(Buffer.from(']'));
    return Buffer.concat(chunks);
  };
}
