import {formatAttribute} from '../facilityText';

test.each([
  ['Mo-Fr 08:00-18:00; PH off', 'zh', '周一-周五 08:00-18:00; 节假日 不开放'],
  ['Sa,Su 10:00-16:00', 'en', 'Sat, Sun 10:00-16:00'],
  ['24/7', 'en', '24 hours'],
  ['Mondays, ask at the office', 'en', 'Mondays, ask at the office'],
  ['We switch it off at 22:00', 'en', 'We switch it off at 22:00'],
])('formats the hours %j in %s', (hours, language, expected) => {
  expect(formatAttribute({hours}, 'hours', language)).toBe(expected);
});

test('treats a slope of zero as known', () => {
  expect(formatAttribute({slopePercent: 0}, 'slopePercent', 'en')).toBe('0%');
});
