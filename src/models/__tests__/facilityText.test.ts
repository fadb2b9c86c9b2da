import {formatAttribute} from '../facilityText';

test.each([
  ['Mo-Fr 08:00-18:00; PH off', 'zh', '周一至周五 08:00至18:00；节假日 不开放'],
  ['Sa,Su 10:00-16:00;Mo off', 'en', 'Sat, Sun 10:00–16:00; Mon closed'],
  ['24/7', 'en', '24 hours'],
  ['Mondays, ask at the office', 'en', 'Mondays, ask at the office'],
  ['We switch it off at 22:00', 'en', 'We switch it off at 22:00'],
])('formats the hours %j in %s', (hours, language, expected) => {
  expect(formatAttribute({hours}, 'hours', language)).toBe(expected);
});

test('treats a slope of zero as known', () => {
  expect(formatAttribute({slopePercent: 0}, 'slopePercent', 'en')).toBe('0%');
});

test('names level 0 as the ground floor', () => {
  expect(formatAttribute({floor: '0'}, 'floor', 'zh')).toBe('地面层');
});
