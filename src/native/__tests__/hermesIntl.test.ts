const HERMES_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

let format;

beforeAll(() => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) {
      delete Intl[name];
    }
  }
  format = jest.requireActual('@/utils/format');
});

describe("formatting with only Hermes's Intl", () => {
  test.each([
    ['formatDistance', 1, '1 m', '1米'],
    ['formatDistance', 1240, '1.2 km', '1.2公里'],
    ['formatSpokenDistance', 1, '1 metre', '1米'],
    ['formatSpokenDistance', 50, '50 metres', '50米'],
    ['formatSpokenDistance', 1000, '1 kilometre', '1公里'],
    ['formatDuration', 3900, '1 h 5 min', '1小时5分钟'],
    ['formatDate', '2026-03-09', '9 Mar 2026', '2026年3月9日'],
  ])('%s(%j) gives "%s" and "%s"', (functionName, value, english, chinese) => {
    expect(format[functionName](value, 'en')).toBe(english);
    expect(format[functionName](value, 'zh')).toBe(chinese);
  });

  test('formatAge gives a relative time', () => {
    const timestamp = Date.now() - 2 * 3_600_000;
    expect(format.formatAge(timestamp, 'en')).toBe('2 hours ago');
    expect(format.formatAge(timestamp, 'zh')).toBe('2 小时前');
  });
});
