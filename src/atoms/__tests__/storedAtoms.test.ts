import {z} from 'zod';

import {createTestStore, failWrites} from '../../../test/support/testStore';
import {
  encodeCollections,
  encodeStoredValue,
} from '../../../test/support/userData';
import {
  createStoredAtom,
  createStoredCollection,
  createStoredList,
} from '../storedAtoms';

const UNREADABLE_TEXTS = [
  ['truncated', '{"version":1,"da'],
  ['empty', ''],
  ['unversioned', '5'],
  ['of the wrong shape', encodeStoredValue('five')],
  ['from a newer version', '{"version":2,"data":5}'],
];

function getBackups(storage) {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith('unreadable/'))
    .map(key => storage.getString(key));
}

describe('createStoredAtom', () => {
  const countAtom = createStoredAtom('count', z.number(), () => 1);

  test('keeps a falsy value across a restart', () => {
    const {store, restartStore} = createTestStore();

    store.set(countAtom, 0);

    expect(restartStore().get(countAtom)).toBe(0);
  });

  test.each(UNREADABLE_TEXTS)(
    'uses the default if the text is %s',
    (_, text) => {
      const {store} = createTestStore({count: text});

      expect(store.get(countAtom)).toBe(1);
    },
  );

  test.each(UNREADABLE_TEXTS)('backs up a text that is %s', (_, text) => {
    const {store, storage} = createTestStore({count: text});

    store.set(countAtom, 2);
    store.set(countAtom, 3);

    expect(getBackups(storage)).toEqual([text]);
  });

  test('does not overwrite an unreadable text if its backup fails', () => {
    const {store, storage} = createTestStore({count: 'damaged'});
    storage.setString.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    store.set(countAtom, 2);

    expect(storage.getString('count')).toBe('damaged');
  });

  test('keeps its value after a failed write', () => {
    const {store, storage} = createTestStore();
    failWrites(storage);

    expect(store.set(countAtom, 2)).toBe(false);
    expect(store.get(countAtom)).toBe(1);
  });

  test('tells the user about a failed write', () => {
    const {store, storage, screenReader} = createTestStore();
    failWrites(storage);

    store.set(countAtom, 2);

    expect(screenReader.announce).toHaveBeenCalledWith(
      expect.stringContaining('Could not save'),
    );
  });

  test('refuses a value that it could not read back', () => {
    const {store, storage} = createTestStore();

    expect(store.set(countAtom, NaN)).toBe(false);
    expect(storage.getAllKeys()).toEqual([]);
  });
});

describe('createStoredList', () => {
  const countsAtom = createStoredList('counts', z.number());
  const damagedText = encodeStoredValue([0, 'damaged', 2]);

  test('skips only the damaged item', () => {
    const {store} = createTestStore({counts: damagedText});

    expect(store.get(countsAtom)).toEqual([0, 2]);
  });

  test('backs up a list with a damaged item', () => {
    const {store, storage} = createTestStore({counts: damagedText});

    store.set(countsAtom, [3]);

    expect(getBackups(storage)).toEqual([damagedText]);
  });
});

describe('createStoredCollection', () => {
  const {recordsAtom, saveRecordAtom, removeRecordsAtom} =
    createStoredCollection(
      'notes',
      z.object({id: z.string(), at: z.iso.date()}),
      note => note.at,
    );
  const olderNote = {id: 'older', at: '2026-01-01'};
  const newerNote = {id: 'newer', at: '2026-02-01'};
  const storedNotes = encodeCollections({notes: [olderNote, newerNote]});

  test('lists the newest record first', () => {
    const {store} = createTestStore(storedNotes);

    expect(store.get(recordsAtom)).toEqual([newerNote, olderNote]);
  });

  test('replaces the record with the same id', () => {
    const {store} = createTestStore(storedNotes);
    const updatedNote = {...olderNote, at: '2026-03-01'};

    store.set(saveRecordAtom, updatedNote);

    expect(store.get(recordsAtom)).toEqual([updatedNote, newerNote]);
  });

  test('keeps a removal across a restart', () => {
    const {store, restartStore} = createTestStore(storedNotes);

    store.set(removeRecordsAtom, [newerNote.id]);

    expect(restartStore().get(recordsAtom)).toEqual([olderNote]);
  });

  test.each([
    ...UNREADABLE_TEXTS,
    ['under the wrong key', encodeStoredValue(olderNote)],
  ])('skips only a record that is %s', (_, text) => {
    const {store} = createTestStore({...storedNotes, 'notes/other': text});

    expect(store.get(recordsAtom)).toEqual([newerNote, olderNote]);
  });

  test('leaves a damaged record in storage when all others are removed', () => {
    const {store, storage} = createTestStore({
      ...storedNotes,
      'notes/other': 'damaged',
    });

    store.set(removeRecordsAtom, [olderNote.id, newerNote.id]);

    expect(storage.getAllKeys()).toEqual(['notes/other']);
  });
});
