import {getDistanceM} from '@evenway/contract';
import {readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';

import {parseRows} from '../parseRows';
import {readCsv} from '../readCsv';
import {readGeoJson} from '../readGeoJson';

const OPTIONS = {
  cityBounds: {west: 113, south: 22, east: 122, north: 32},
  surveyDirectory: import.meta.dirname,
};
const CLEAN_CSV = 'category,lat,lon,status\nlift,31.2,121.4,under_repair\n';
const CLEAN_FIELDS = {
  category: 'lift',
  lat: 31.2,
  lon: 121.4,
  status: 'under_repair',
};

function parseFields(rawRows, options = {}) {
  return parseRows(rawRows, {...OPTIONS, ...options}).map(row => row.fields);
}

function parseCell(column: string, text: string) {
  return parseFields([{label: 'Row 2', cells: [[column, text]]}])[0][column];
}

describe('CSV', () => {
  test.each([
    ['a clean file', CLEAN_CSV],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    [
      'semicolons and decimal commas',
      CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['upper case', CLEAN_CSV.toUpperCase()],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['a title and blank rows', `Lifts; March, 2025\n\n${CLEAN_CSV},,,\n\n`],
    ['simplified Chinese', '类别,纬度,经度,状态\n电梯,31.2,121.4,维修中'],
    [
      'traditional Chinese',
      '類別,緯度,經度,狀態\n升降機,３１．２,121.4,維修中',
    ],
  ])('reads %s', (_title, text) => {
    expect(parseFields(readCsv(text))).toEqual([CLEAN_FIELDS]);
  });

  test('reads the example in the docs', () => {
    const url = new URL(
      '../../../../../docs/example-survey.csv',
      import.meta.url,
    );

    expect(parseFields(readCsv(readFileSync(url, 'utf8')))).toHaveLength(3);
  });

  test.each([
    ['no header', 'lift,31.2,121.4', 'contain no header'],
    [
      'an unclosed quotation mark',
      `${CLEAN_CSV}"lift,31.2`,
      'Row 3: a quotation mark',
    ],
    [
      'unquoted decimal commas',
      `${CLEAN_CSV}lift,31,2,121,4,open`,
      'Row 3: it has 6 cells',
    ],
    ['a truncated last row', `${CLEAN_CSV}lift,31.2,121`, 'truncated'],
    ['swapped coordinates', `${CLEAN_CSV}lift,121.4,31.2,`, 'swapped'],
    ['half a position', `${CLEAN_CSV}lift,31.2,,`, 'Row 3, column "lon"'],
    [
      'two columns that disagree',
      'id,status,状态\na,open,关闭',
      'also gives status',
    ],
  ])('rejects %s', (_title, text, expectedMessage) => {
    expect(() => parseFields(readCsv(text))).toThrow(expectedMessage);
  });

  test('lists every bad row by its spreadsheet number and its own header', () => {
    const text = 'Title\n\n编号,状态\na,good\nb,open\nc,bad';

    expect(() => parseFields(readCsv(text))).toThrow(
      /Row 4, column "状态": "good".*\nRow 6, column "状态": "bad"/,
    );
  });

  test.each([
    ['14/03/2025', '2025-04-03'],
    ['03/14/2025', '2025-03-04'],
  ])('beside %s, reads 03/04/2025 as %s', (otherDate, expectedDate) => {
    const [fields] = parseFields(
      readCsv(`id,date\na,03/04/2025\nb,${otherDate}`),
    );

    expect(fields.lastVerified).toBe(expectedDate);
  });

  test('converts GCJ-02 coordinates to WGS-84', () => {
    const rows = readCsv('lat,lon\n31.228458,121.478223');

    const [position] = parseFields(rows, {datum: 'gcj02'});

    expect(getDistanceM(position, {lat: 31.2304, lon: 121.4737})).toBeLessThan(
      1,
    );
  });
});

describe('GeoJSON', () => {
  function createCollection(geometry, properties = {}) {
    const features = [{type: 'Feature', geometry, properties}];
    return JSON.stringify({type: 'FeatureCollection', features});
  }

  test('takes the position from the geometry, not from properties', () => {
    const text = createCollection(
      {type: 'Point', coordinates: [121.4, 31.2, 8]},
      {...CLEAN_FIELDS, lat: 30},
    );

    expect(parseFields(readGeoJson(text))).toEqual([CLEAN_FIELDS]);
  });

  test('reads values nested under attributes', () => {
    const text = createCollection(null, {attributes: {doorWidthCm: 90}});

    expect(parseFields(readGeoJson(text))).toEqual([{doorWidthCm: 90}]);
  });

  test.each([
    ['truncated JSON', '{"type": "Feat', 'not valid JSON'],
    ['other JSON', '{"lifts": []}', 'not a GeoJSON FeatureCollection'],
    [
      'a line',
      createCollection({type: 'LineString', coordinates: []}),
      'Feature 1: ',
    ],
  ])('rejects %s', (_title, text, expectedMessage) => {
    expect(() => readGeoJson(text)).toThrow(expectedMessage);
  });
});

describe('cells', () => {
  test.each([
    ['slopePercent', '6,5 %', 6.5],
    ['slopePercent', '1:12', 8.33],
    ['slopePercent', '5°', 8.75],
    ['doorWidthCm', '90', 90],
    ['doorWidthCm', '0.9 m', 90],
    ['doorWidthCm', '900毫米', 90],
    ['doorWidthCm', 'N/A', undefined],
    ['floor', '−1.0', '-1'],
    ['category', 'Accessible Toilet', 'accessible_toilet'],
    ['category', '無障礙洗手間', 'accessible_toilet'],
    ['name', 'North\n gate', 'North gate'],
  ])('%s "%s" reads as %s', (column, text, expected) => {
    expect(parseCell(column, text)).toBe(expected);
  });

  test.each([
    '2025-03-14',
    '2025/3/14 9:30',
    '2025-03-14T23:30:00+08:00',
    '2025年3月14日',
    '20250314',
    '14/03/2025',
    '3/14/2025',
    '14.03.2025',
    '14-MAR-25',
    'March 14, 2025',
  ])('the date "%s" reads as 2025-03-14', text => {
    expect(parseCell('lastVerified', text)).toBe('2025-03-14');
  });

  test.each([
    ['lastVerified', '03/04/2025', '2025-04-03 or 2025-03-04'],
    ['lastVerified', '2025-02-30', 'not a date'],
    ['lastVerified', '2999-01-01', 'and today'],
    ['doorWidthCm', '0.9', 'from 20 to 1000 cm'],
    ['slopePercent', '0.12', 'write it with %'],
    ['slopePercent', 'gentle', 'from 0 to 100 %'],
    ['name', 'Caf\uFFFD', 'encoding'],
    ['status', 'none', 'not one of open'],
    ['id', '..', 'a letter or digit'],
  ])('%s "%s" is rejected', (column, text, expectedMessage) => {
    expect(() => parseCell(column, text)).toThrow(expectedMessage);
  });
});
