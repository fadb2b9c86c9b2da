import {
  type Bounds,
  boundsSchema,
  type MapDatum,
  mapDatumSchema,
} from '@evenway/contract';
import {Command, InvalidArgumentError, Option} from 'commander';

import {importCity} from '../importing/city/importCity';
import {formatCitySummary} from '../importing/city/summary';
import {resolveInputPath, runImportCommand} from './importCommand';

interface CommandOptions {
  name?: string;
  bounds?: Bounds;
  mapDatum?: MapDatum;
  elevation?: string;
}

function parseName(text: string): string {
  if (!text.trim()) {
    throw new InvalidArgumentError('The name must not be blank.');
  }
  return text.trim();
}

function parseBounds(text: string): Bounds {
  const values = text.split(',').map(part => Number(part.trim() || NaN));
  const [west, south, east, north] = values;
  const result = boundsSchema.safeParse({west, south, east, north});
  if (values.length > 4 || !result.success || west >= east || south >= north) {
    throw new InvalidArgumentError(
      'Expected west,south,east,north in degrees, such as 113.52,22.10,113.60,22.22.',
    );
  }
  return result.data;
}

new Command('npm run import:city --')
  .description('Replace the stored city with an OpenStreetMap extract.')
  .argument('<file>', 'an .osm.pbf, .osm or .osm.gz file', resolveInputPath)
  .option('--name <name>', 'the name of the city', parseName)
  .option('--bounds <box>', 'west,south,east,north in degrees', parseBounds)
  .addOption(
    new Option(
      '--map-datum <datum>',
      "the datum of Google's road map of the city",
    ).choices(mapDatumSchema.options),
  )
  .option('--elevation <file>', 'a GeoTIFF elevation model', resolveInputPath)
  .showHelpAfterError()
  .action((filePath: string, {elevation, ...options}: CommandOptions) =>
    runImportCommand(async ({database, showProgress}) => {
      const summary = await importCity(database, filePath, {
        ...options,
        elevationPath: elevation,
        onProgress: showProgress,
      });
      return formatCitySummary(summary);
    }),
  )
  .parseAsync();
