import {describe, expect, test} from 'vitest';

import {parseInclinePercent, parseLengthCm} from '../measurements';

describe('parseLengthCm', () => {
  test.each(['0.2', '0.2 m', '.2m', '20 cm', '20CM', '0,2', '200 mm', ' 0.2 '])(
    'reads "%s" as 20 cm',
    text => {
      expect(parseLengthCm(text)).toBe(20);
    },
  );

  test.each([
    [`2'6"`, 76.2],
    ['3 ft', 91.44],
    ['4"', 10.16],
  ])('converts %s to %d cm', (text, expected) => {
    expect(parseLengthCm(text)).toBe(expected);
  });

  test('has no floating-point error', () => {
    expect(parseLengthCm('0.07')).toBe(7);
  });

  test.each([
    undefined,
    '',
    'wide',
    '-1',
    '2 cubits',
    '1.2.3',
    '1 constructor',
  ])('returns null for %j', text => {
    expect(parseLengthCm(text)).toBeNull();
  });
});

describe('parseInclinePercent', () => {
  test.each([
    ['-10%', -10],
    ['+10 %', 10],
    ['10', 10],
    ['7,5%', 7.5],
    ['0', 0],
    ['5°', 8.75],
  ])('reads "%s" as %d percent', (text, expected) => {
    expect(parseInclinePercent(text)).toBe(expected);
  });

  test.each([undefined, '', 'up', 'down', 'steep', '%', '90°', '3 m'])(
    'returns null for %j',
    text => {
      expect(parseInclinePercent(text)).toBeNull();
    },
  );
});
