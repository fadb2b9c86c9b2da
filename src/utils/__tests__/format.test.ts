import {
  formatAge,
  formatDate,
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  joinClauses,
} from '../format';

test.each([
  [0.4, 'en', '0 m'],
  [999.4, 'en', '999 m'],
  [999.6, 'en', '1 km'],
  [1249, 'en', '1.2 km'],
  [120, 'zh', '120米'],
  [1500, 'zh', '1.5公里'],
])('formatDistance(%d, %s) is %s', (distanceM, language, expected) => {
  expect(formatDistance(distanceM, language)).toBe(expected);
});

test.each([
  [1, 'en', '1 metre'],
  [50, 'en', '50 metres'],
  [1000, 'en', '1 kilometre'],
  [1, 'zh', '1米'],
])('formatSpokenDistance(%d, %s) is %s', (distanceM, language, expected) => {
  expect(formatSpokenDistance(distanceM, language)).toBe(expected);
});

test.each([
  [5, 'en', '1 min'],
  [3900, 'en', '1 h 5 min'],
  [720, 'zh', '12分钟'],
])('formatDuration(%d, %s) is %s', (durationS, language, expected) => {
  expect(formatDuration(durationS, language)).toBe(expected);
});

test.each([
  ['en', '4 May 2026'],
  ['zh', '2026年5月4日'],
])('formatDate in %s is %s', (language, expected) => {
  expect(formatDate('2026-05-04', language)).toBe(expected);
});

test.each([
  ['en', '2 hours ago'],
  ['zh', '2 小时前'],
])('formatAge in %s is %s', (language, expected) => {
  expect(formatAge(Date.now() - 7_200_000, language)).toBe(expected);
});

test('joinClauses skips empty clauses', () => {
  expect(joinClauses(['电梯', '', null, '20米'], 'zh')).toBe('电梯，20米');
});
