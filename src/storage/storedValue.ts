import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {KeyValueStorage} from '@/services/storage';
import {parseJson} from '@/utils/parseJson';

/**
 * Every value is stored as `{version, data}`. A change to any stored shape
 * increments this and adds a migration to `decodeValue`.
 */
const FORMAT_VERSION = 1;

/** The key prefix of the copies of unreadable values. */
export const UNREADABLE_PREFIX = 'unreadable';

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

function decodeValue<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  const envelope = parseJson(text, envelopeSchema);
  return envelope && schema.safeParse(envelope.data).data;
}

/** Returns undefined if `key` is missing, damaged or from a newer format. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return decodeValue(storage.getString(key), schema);
}

/**
 * Writes `data` to `key`. An unreadable previous value is first copied to
 * `unreadable/<key>/<uuid>`. Throws if `data` violates `schema` or a write fails.
 */
export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  data: Value,
): void {
  const text = JSON.stringify({
    version: FORMAT_VERSION,
    data: schema.parse(data),
  });
  const previousText = storage.getString(key);
  if (
    previousText !== undefined &&
    decodeValue(previousText, schema) === undefined
  ) {
    const backupKey = `${UNREADABLE_PREFIX}/${key}/${createUuid()}`;
    storage.setString(backupKey, previousText);
  }
  storage.setString(key, text);
}
