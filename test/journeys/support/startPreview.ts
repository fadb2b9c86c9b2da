import {fork} from 'node:child_process';
import {once} from 'node:events';

/**
 * Serves a production build and the real server on free ports, from a
 * throw-away database. Without `cityFilePath` it holds the sample city.
 */
export async function startPreview(cityFilePath?: string) {
  const child = fork(
    new URL('previewProcess.ts', import.meta.url),
    cityFilePath ? [cityFilePath] : [],
    // Detached, so that Ctrl-C does not end it before it has cleaned up.
    {execArgv: ['--import', 'tsx'], detached: true},
  );
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') {
    throw new Error('The preview process exited before it was ready.');
  }
  return {
    url,
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
