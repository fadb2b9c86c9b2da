import {startPreview} from './startPreview';

/** Serves the sample city, unless `PREVIEW_URL` names a running preview. */
export default async function setUpJourneys() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
