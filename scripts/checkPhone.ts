import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {checkAutolinking, checkCodegen} from './checks/nativeModules';
import {checkReleaseBundle} from './checks/releaseBundle';

for (const platform of ['android', 'ios']) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'evenway-phone-'));
  try {
    for (const runCheck of [
      checkAutolinking,
      checkCodegen,
      checkReleaseBundle,
    ]) {
      console.log(`${platform}: ${runCheck(platform, outputDirectory)}`);
    }
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
