import path from 'node:path';

import {renderAndroidAssets} from './assets/android';
import {renderIosAssets} from './assets/ios';
import {renderMarkers} from './assets/markers';

process.env.FONTCONFIG_FILE = path.join(
  import.meta.dirname,
  'assets/fonts.conf',
);
// On macOS, sharp's text renderer ignores fontconfig by default.
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

await renderMarkers();
await renderAndroidAssets();
await renderIosAssets();
