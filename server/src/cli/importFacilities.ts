import {mapDatumSchema} from '@evenway/contract';
import {Command, InvalidArgumentError, Option} from 'commander';

import {
  importSurvey,
  type SurveyImportOptions,
  type SurveyImportSummary,
} from '../importing/survey/importSurvey';
import {resolveInputPath, runImportCommand} from './importCommand';

type CommandOptions = Pick<
  SurveyImportOptions,
  'encoding' | 'datum' | 'replace'
>;

function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError(
      'Expected an encoding such as utf-8, gb18030, big5, utf-16le or windows-1252.',
    );
  }
}

function formatSummary(summary: SurveyImportSummary): string {
  return [
    ...summary.warnings.map(warning => `Warning: ${warning}`),
    `Facilities: ${summary.addedCount} added, ${summary.updatedCount} updated, ${summary.unchangedCount} unchanged. Photos: ${summary.photoCount}.`,
  ].join('\n');
}

new Command('npm run import:facilities --')
  .description('Add and update facilities from a survey (see docs/surveys.md).')
  .argument('<file>', 'a CSV or GeoJSON file', resolveInputPath)
  .option('--encoding <name>', 'the text encoding', parseEncoding, 'utf-8')
  .addOption(
    new Option('--datum <datum>', 'the datum of the coordinates')
      .choices(mapDatumSchema.options)
      .default('wgs84'),
  )
  .option('--replace', 'discard all previously imported surveys')
  .showHelpAfterError()
  .action((filePath: string, options: CommandOptions) =>
    runImportCommand(async ({database, mediaDirectory, showProgress}) => {
      const summary = await importSurvey(database, filePath, {
        ...options,
        mediaDirectory,
        onProgress: fraction => showProgress('converting photos', fraction),
      });
      return formatSummary(summary);
    }),
  )
  .parseAsync();
