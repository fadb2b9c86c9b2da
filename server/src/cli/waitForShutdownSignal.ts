/** Resolves on the first SIGINT or SIGTERM. */
export function waitForShutdownSignal(): Promise<unknown> {
  // The listeners stay, since npm forwards a terminal's signal a second time.
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
