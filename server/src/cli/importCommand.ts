import {Presets, SingleBar} from 'cli-progress';
import path from 'node:path';

import {loadConfig} from '../config';
import {type Database, openDatabase} from '../db';
import {runCommand} from './runCommand';

interface ImportContext {
  database: Database;
  mediaDirectory: string;
  showProgress(stage: string, fraction: number): void;
}

/** npm runs scripts in the package root, and sets `INIT_CWD` to the caller's directory. */
export function resolveInputPath(inputPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', inputPath);
}

/** Runs `importData` with a progress bar, and prints the summary that it returns. */
export function runImportCommand(
  importData: (context: ImportContext) => Promise<string>,
): Promise<void> {
  return runCommand(async () => {
    const {databaseUrl, mediaDirectory} = loadConfig();
    const database = await openDatabase(databaseUrl);
    const progressBar = new SingleBar(
      {
        format: '{bar} {percentage}% {stage}',
        clearOnComplete: true,
        // Otherwise an interrupted import leaves the terminal's line wrapping off.
        linewrap: true,
      },
      Presets.shades_classic,
    );
    progressBar.start(1, 0, {stage: 'starting'});
    const summary = await importData({
      database,
      mediaDirectory,
      showProgress: (stage, fraction) => progressBar.update(fraction, {stage}),
    }).finally(() => {
      progressBar.stop();
      return database.destroy();
    });
    console.log(summary);
  });
}
