import {rm} from 'node:fs/promises';

import {loadSampleCity} from '../../../dev/sampleCity/loadSampleCity';
import {BUILD_DIRECTORY, buildPreview, startPreview} from './preview';

/** Serves the sample city, unless `PREVIEW_URL` names a running preview. */
export default async function setUpJourneys() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  await buildPreview();
  const preview = await startPreview(loadSampleCity);
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview.close();
    await rm(BUILD_DIRECTORY, {recursive: true});
  };
}
