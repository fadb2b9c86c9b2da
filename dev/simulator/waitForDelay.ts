/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishDelay, delayMs);
    signal.addEventListener('abort', finishDelay);

    function finishDelay() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishDelay);
      resolve();
    }
  });
}
