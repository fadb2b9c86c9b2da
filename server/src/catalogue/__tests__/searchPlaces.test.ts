import {beforeAll, expect, test} from 'vitest';

import {
  createNode,
  createWay,
  ORIGIN,
  setUpCityImports,
} from '../../importing/city/__tests__/testCity';
import {MAX_RESULT_COUNT} from '../search/TextIndex';

const {importElements} = setUpCityImports();
const STREET_NAME = '水坑尾街 Rua do Campo';
const PLACE_TAGS = [
  {place: 'square', name: '人民广场'},
  {railway: 'station', name: '媽閣 Barra'},
  {
    tourism: 'attraction',
    name: '大三巴牌坊 Ruínas de São Paulo',
    old_name: 'Mater Dei',
  },
  {shop: 'gift', name: 'Caf\u00e9 Sol'},
  {shop: 'gift', name: 'Cafe\u0301 Lua'},
  {building: 'yes', name: '2号航站楼'},
  {building: 'yes', name: 'Hauptbahnhof'},
  {shop: 'photo', name: 'Image'},
  {amenity: 'fast_food', name: "McDonald's"},
  {amenity: 'pharmacy', name: 'Watsons'},
  {amenity: 'library', name: '澳門大學伍宜孫圖書館'},
  {'addr:street': STREET_NAME, 'addr:housenumber': '12'},
  {'addr:street': STREET_NAME, 'addr:housenumber': '120-126'},
  {railway: 'station', name: '排角 Pai Kok'},
  {highway: 'bus_stop', name: '排角 Pai Kok'},
  {highway: 'bus_stop', name: '澳門機場'},
  {aeroway: 'aerodrome', name: '澳門國際機場'},
];

let catalogue;
beforeAll(async () => {
  const partialMatches = Array.from(
    {length: 3 * MAX_RESULT_COUNT},
    (_, index) =>
      createNode(100 + index, [0, (index * 37) % 150], {
        shop: 'gift',
        name: `Lotus Gifts ${1000 + index}`,
      }),
  );
  ({catalogue} = await importElements([
    ...PLACE_TAGS.map((tags, index) =>
      createNode(index + 1, [index * 10, 0], tags),
    ),
    createWay(
      50,
      [
        [0, 0],
        [500, 0],
      ],
      {highway: 'residential', name: STREET_NAME},
    ),
    ...partialMatches,
    createNode(99, [1900, 0], {tourism: 'hotel', name: 'Lotus'}),
  ]));
});

function searchNames(text) {
  return catalogue
    .searchPlaces(text, ORIGIN)
    .map(match => match.record.name.zh);
}

test.each(
  [
    [
      '人民广场',
      ['广场', '廣場', '民', 'guangchang', 'ren min guang', '广场 人民'],
    ],
    [
      '媽閣',
      [
        '妈阁',
        '媽閣',
        'mage',
        'Barra',
        '  barra ',
        '妈阁站',
        '媽閣輕軌站',
        'Barra station',
        'Bara station',
      ],
    ],
    [
      '大三巴牌坊',
      [
        'dsbpf',
        'sao paulo',
        'paulo sao',
        'saopaulo',
        'mater dei',
        '大三巴站',
        'sao pualo',
        'ruinaz',
      ],
    ],
    ['排角', ['排角轻轨站', 'Pai Kok station']],
    ['排角（公交站）', ['排角巴士站', 'Pai Kok bus stop']],
    ['2号航站楼', ['２号']],
    ['Hauptbahnhof', ['bahnhof', 'bahn', 'haupttbahnhof']],
    ["McDonald's", ['mcdonalds', 'McDonald’s']],
    ['Watsons', ['pharmacy', '藥房']],
    ['澳門大學伍宜孫圖書館', ['澳门大学图书馆']],
    ['水坑尾街', ['rua do campo', '水坑尾', 'rua do campo 20']],
    ['水坑尾街12号', ['rua do campo 12', '12 Rua do Campo', '水坑尾街12號']],
    ['水坑尾街120-126号', ['rua do campo 122', '水坑尾街124号']],
  ].flatMap(([name, texts]) => texts.map(text => [text, name])),
)('"%s" finds only %s', (text, name) => {
  expect(searchNames(text)).toEqual([name]);
});

test('matches an accent in either Unicode form', () => {
  expect(searchNames('CAFE')).toEqual(['Caf\u00e9 Sol', 'Cafe\u0301 Lua']);
});

test.each(['%', '_', '.*', '(', '|', '#', '😀', 'zzzzzz', '987654'])(
  '"%s" finds nothing',
  text => {
    expect(searchNames(text)).toEqual([]);
  },
);

test('the cap keeps the nearest partial matches, in order', () => {
  const distances = catalogue
    .searchPlaces('gifts', ORIGIN)
    .map(match => Math.round(match.distanceM));
  expect(distances).toEqual([...Array(MAX_RESULT_COUNT).keys()]);
});

test('the cap does not drop a distant exact match', () => {
  expect(searchNames('lotus').slice(MAX_RESULT_COUNT)).toEqual(['Lotus']);
});

test('a stop with the short name of a landmark does not hide the landmark', () => {
  expect(searchNames('澳门机场')).toContain('澳門國際機場');
});
