import {existsSync, readFileSync} from 'node:fs';

import {MARKER_ARTWORK} from '@/constant/markerImages';
import {FONT_FAMILY, PALETTES} from '@/constant/theme';

const ANDROID_MAIN = 'android/app/src/main';
const PNG_WIDTH_OFFSET = 16;

const readText = path => readFileSync(path, 'utf8');

function findCaptures(path, pattern) {
  return [...readText(path).matchAll(pattern)].map(match => match[1]).sort();
}

describe('the Android project', () => {
  test("registers the font under the theme's family name", () => {
    expect(
      readText(`${ANDROID_MAIN}/java/app/evenway/MainApplication.kt`),
    ).toContain(`"${FONT_FAMILY}"`);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])("has the %s palette's window background", (themeName, directory) => {
    expect(readText(`${ANDROID_MAIN}/res/${directory}/colors.xml`)).toContain(
      `"surface">${PALETTES[themeName].surface}<`,
    );
  });
});

describe('the iOS project', () => {
  test.each(['en', 'zh-Hans', 'zh-Hant'])(
    'has the name and every permission reason in %s',
    locale => {
      const expectedKeys = findCaptures(
        'ios/Evenway/Info.plist',
        /<key>(CFBundleDisplayName|LiveGuidance|\w+UsageDescription)</g,
      );
      expect(
        findCaptures(
          `ios/Evenway/${locale}.lproj/InfoPlist.strings`,
          /^"(\w+)" = ".+";$/gm,
        ),
      ).toEqual(expectedKeys);
    },
  );

  test('refers to two installed font files', () => {
    const paths = findCaptures(
      'ios/Evenway.xcodeproj/project.pbxproj',
      /path = "(.+\.ttf)"/g,
    );
    expect(paths.map(path => existsSync(`ios/${path}`))).toEqual([true, true]);
  });
});

test.each([
  [1, ''],
  [2, '@2x'],
  [3, '@3x'],
])('every marker has a PNG at scale %d', (scale, suffix) => {
  for (const [name, {size}] of Object.entries(MARKER_ARTWORK)) {
    const png = readFileSync(`src/assets/markers/${name}${suffix}.png`);
    expect([name, png.readUInt32BE(PNG_WIDTH_OFFSET)]).toEqual([
      name,
      size * scale,
    ]);
  }
});
