import {atom, type Getter, type Setter} from 'jotai';
import {atomWithDefault} from 'jotai/utils';
import {z} from 'zod';

import {i18n} from '@/i18n';
import type {KeyValueStorage} from '@/services/storage';
import {
  readStoredValue,
  UNREADABLE_PREFIX,
  writeStoredValue,
} from '@/storage/storedValue';

import {servicesAtom} from './services';
import {showToastAtom} from './toast';

/** Runs `write`. If it throws, tells the user and returns false. */
function attemptWrite(
  get: Getter,
  set: Setter,
  write: (storage: KeyValueStorage) => void,
): boolean {
  try {
    write(get(servicesAtom).storage);
    return true;
  } catch {
    set(showToastAtom, i18n.t('common.saveFailed'));
    return false;
  }
}

function createWriteThroughAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  readValue: (storage: KeyValueStorage, get: Getter) => Value,
) {
  const valueAtom = atomWithDefault(get =>
    readValue(get(servicesAtom).storage, get),
  );

  return atom(
    get => get(valueAtom),
    (get, set, value: Value) =>
      attemptWrite(get, set, storage => {
        writeStoredValue(storage, key, schema, value);
        set(valueAtom, value);
      }),
  );
}

/**
 * Returns an atom that loads from `key` on its first read. A write returns
 * whether it was stored; a failed write leaves the atom unchanged.
 */
export function createStoredAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  getDefault: (get: Getter) => NoInfer<Value>,
) {
  return createWriteThroughAtom(key, schema, (storage, get) => {
    const stored = readStoredValue(storage, key, schema);
    return stored === undefined ? getDefault(get) : stored;
  });
}

/** Like `createStoredAtom` for a short array, but a damaged item costs no other. */
export function createStoredList<Item>(
  key: string,
  itemSchema: z.ZodType<Item>,
) {
  return createWriteThroughAtom(key, z.array(itemSchema), storage => {
    const items = readStoredValue(storage, key, z.array(z.unknown())) ?? [];
    return items.flatMap(item => itemSchema.safeParse(item).data ?? []);
  });
}

function listKeys(storage: KeyValueStorage, prefix: string): string[] {
  return storage.getAllKeys().filter(key => key.startsWith(`${prefix}/`));
}

/**
 * Returns the atoms of a list that stores each record at `<prefix>/<id>`, so
 * that a damaged record costs no other. It is skipped, and stays in storage.
 * `recordsAtom` is sorted by `getTimestamp`, an ISO string, newest first.
 */
export function createStoredCollection<Item extends {id: string}>(
  prefix: string,
  schema: z.ZodType<Item>,
  getTimestamp: (record: Item) => string,
) {
  const getKey = (id: string) => `${prefix}/${id}`;

  const initialStateAtom = atom(get => {
    const {storage} = get(servicesAtom);
    const keys = listKeys(storage, prefix);
    const backupKeys = listKeys(storage, `${UNREADABLE_PREFIX}/${prefix}`);
    const records = keys.flatMap(key => {
      const record = readStoredValue(storage, key, schema);
      // A record under another id's key could be neither updated nor removed.
      return record && getKey(record.id) === key ? [record] : [];
    });
    const unreadableCount = keys.length - records.length + backupKeys.length;
    return {records, unreadableCount};
  });

  const unsortedAtom = atomWithDefault(get => get(initialStateAtom).records);

  const hasUnreadableRecordsAtom = atom(
    get => get(initialStateAtom).unreadableCount > 0,
  );

  const recordsAtom = atom(get =>
    [...get(unsortedAtom)].sort(
      (a, b) => Date.parse(getTimestamp(b)) - Date.parse(getTimestamp(a)),
    ),
  );

  const saveRecordAtom = atom(null, (get, set, record: Item) =>
    attemptWrite(get, set, storage => {
      writeStoredValue(storage, getKey(record.id), schema, record);
      const otherRecords = get(unsortedAtom).filter(({id}) => id !== record.id);
      set(unsortedAtom, [record, ...otherRecords]);
    }),
  );

  const removeRecordsAtom = atom(null, (get, set, ids: readonly string[]) =>
    attemptWrite(get, set, storage => {
      ids.forEach(id => storage.removeKey(getKey(id)));
      set(
        unsortedAtom,
        get(unsortedAtom).filter(({id}) => !ids.includes(id)),
      );
    }),
  );

  return {
    recordsAtom,
    hasUnreadableRecordsAtom,
    saveRecordAtom,
    removeRecordsAtom,
  };
}
