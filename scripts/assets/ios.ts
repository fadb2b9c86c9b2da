import sharp from 'sharp';

import {PALETTES} from '../../src/constant/theme';
import {drawIcon} from './logo';
import {writeAsset} from './writeAsset';

const CATALOGUE_DIRECTORY = 'ios/Evenway/Images.xcassets';
const LAUNCH_LOGO_SIZE_PT = 128;

function writeContents(directory: string, contents: object) {
  const json = JSON.stringify(
    {...contents, info: {author: 'xcode', version: 1}},
    null,
    2,
  );
  return writeAsset(`${directory}/Contents.json`, `${json}\n`);
}

async function renderAppIcon() {
  const directory = `${CATALOGUE_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  // The App Store rejects an icon with an alpha channel.
  await writeAsset(
    `${directory}/${filename}`,
    sharp(drawIcon(1024, 0)).removeAlpha(),
  );
  await writeContents(directory, {
    images: [
      {filename, idiom: 'universal', platform: 'ios', size: '1024x1024'},
    ],
  });
}

async function renderLaunchLogo() {
  const directory = `${CATALOGUE_DIRECTORY}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `LaunchLogo@${scale}x.png`;
    await writeAsset(
      `${directory}/${filename}`,
      sharp(drawIcon(LAUNCH_LOGO_SIZE_PT * scale, 0.5)),
    );
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  await writeContents(directory, {images});
}

function toCatalogueColor(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2)}`,
  );
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: {red, green, blue, alpha: '1.000'},
    },
  };
}

export async function renderIosAssets() {
  await renderAppIcon();
  await renderLaunchLogo();
  await writeContents(`${CATALOGUE_DIRECTORY}/Surface.colorset`, {
    colors: [
      toCatalogueColor(PALETTES.light.surface),
      {
        ...toCatalogueColor(PALETTES.dark.surface),
        appearances: [{appearance: 'luminosity', value: 'dark'}],
      },
    ],
  });
}
