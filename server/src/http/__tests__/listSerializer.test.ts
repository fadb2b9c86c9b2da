import {LANGUAGES} from '@evenway/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {createListSerializer} from '../listSerializer';

test('gives the output of JSON.stringify for any text, cached or not', () => {
  const serializeList = createListSerializer(
    (record, language) => ({name: record[language]}),
    'value',
  );
  const text = fc.string({unit: 'binary'});
  const recordLists = fc.array(fc.record({zh: text, en: text}));
  const requestLists = fc.array(fc.tuple(fc.constantFrom(...LANGUAGES), text));

  fc.assert(
    fc.property(recordLists, requestLists, (records, requests) => {
      for (const [language, value] of requests) {
        const items = records.map(record => [record, value]);
        expect(serializeList(items, language).toString()).toBe(
          JSON.stringify(
            records.map(record => ({name: record[language], value})),
          ),
        );
      }
    }),
    {seed: 1},
  );
});
