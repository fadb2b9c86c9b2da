import {availableParallelism} from 'node:os';
import pMap from 'p-map';

/** sharp decodes on libuv's thread pool, which has four threads. */
const CONCURRENCY = Math.min(availableParallelism(), 4);

export interface MediaImportOptions {
  mediaDirectory: string;
  /** Receives the fraction of the images that are done, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Maps `imagePaths` concurrently, and returns the results in the same order. */
export function mapImages<Result>(
  imagePaths: readonly string[],
  processImage: (imagePath: string) => Promise<Result>,
  onProgress: MediaImportOptions['onProgress'],
): Promise<Result[]> {
  let doneCount = 0;
  return pMap(
    imagePaths,
    async imagePath => {
      const result = await processImage(imagePath);
      doneCount += 1;
      onProgress?.(doneCount / imagePaths.length);
      return result;
    },
    {concurrency: CONCURRENCY},
  );
}
