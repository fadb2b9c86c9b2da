import {expect, test} from 'vitest';

import {getLocalizedName, getNameValues} from '../names';

test.each([
  ['媽閣 Barra', '媽閣', 'Barra'],
  ['媽閣 - 路環 Barra - Coloane', '媽閣 - 路環', 'Barra - Coloane'],
  ['排角/銀河 Pai Kok / Galaxy', '排角/銀河', 'Pai Kok / Galaxy'],
  [
    '金來大廈 (I, K 座) Edifício Kam Loi',
    '金來大廈 (I, K 座)',
    'Edifício Kam Loi',
  ],
  ['德泰大廈(J 座 ) Edifício Tak Tai', '德泰大廈(J 座)', 'Edifício Tak Tai'],
  ['豐順新邨 V Fong Son San Chun V', '豐順新邨 V', 'Fong Son San Chun V'],
  ['T8 排角公廁 T8 Sanitário', 'T8 排角公廁', 'T8 Sanitário'],
  ['葉家圍Pátio do Ip', '葉家圍', 'Pátio do Ip'],
  ['Five Guys 五兄弟', '五兄弟', 'Five Guys'],
  ['人民广场 (People Square)', '人民广场', 'People Square'],
])('splits the joined name %s', (name, zh, en) => {
  expect(getLocalizedName({name})).toEqual({zh, en});
});

test.each(['Pontstraße', '聯昌大廈', '金鑽大廈 II', 'JM8 公廁', '卡拉OK'])(
  'keeps the single name %s whole',
  name => {
    expect(getLocalizedName({name})).toEqual({zh: name, en: name});
  },
);

test('prefers name:en to the Portuguese half', () => {
  expect(
    getLocalizedName({name: '媽閣廟 Templo de A-Má', 'name:en': 'A-Ma Temple'})
      .en,
  ).toBe('A-Ma Temple');
});

test('prefers a Latin name to its Portuguese translation', () => {
  expect(getLocalizedName({name: 'Aachen', 'name:pt': 'Aquisgrano'}).en).toBe(
    'Aachen',
  );
});

test('splits a joined name in a language tag', () => {
  const name = '新昌大廈 San Cheong';
  expect(getLocalizedName({'name:zh': name, 'name:en': name})).toEqual({
    zh: '新昌大廈',
    en: 'San Cheong',
  });
});

test('displays the first of several names', () => {
  expect(getLocalizedName({'name:en': 'Ho Yin Park;Ho Yin Garden'}).en).toBe(
    'Ho Yin Park',
  );
});

test('returns null without a name', () => {
  expect(getLocalizedName({highway: 'footway'})).toBeNull();
});

test('getNameValues omits tags that are not names', () => {
  expect(
    getNameValues({
      name: 'A',
      'old_name:pt': 'B',
      'name:etymology:wikidata': 'Q1',
    }),
  ).toEqual(['A', 'B']);
});
