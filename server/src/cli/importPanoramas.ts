import {Command} from 'commander';

import {
  formatSkippedFile,
  importPanoramas,
} from '../importing/panoramas/importPanoramas';
import {resolveInputPath, runImportCommand} from './importCommand';

new Command('npm run import:panoramas --')
  .description('Add geotagged 360° photos (see docs/surveys.md).')
  .argument('<directory>', 'searched recursively', resolveInputPath)
  .option('--replace', 'discard all previously imported panoramas')
  .showHelpAfterError()
  .action((directoryPath: string, {replace}: {replace?: boolean}) =>
    runImportCommand(async ({database, mediaDirectory, showProgress}) => {
      const {importedCount, skippedFiles} = await importPanoramas(
        database,
        directoryPath,
        {
          mediaDirectory,
          replace,
          onProgress: fraction => showProgress('converting photos', fraction),
        },
      );
      return [
        ...skippedFiles.map(formatSkippedFile),
        `Panoramas: ${importedCount} imported, ${skippedFiles.length} skipped.`,
      ].join('\n');
    }),
  )
  .parseAsync();
