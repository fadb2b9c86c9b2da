import type {Bounds, MapDatum} from '@evenway/contract';
import {iso1A2Code} from '@rapideditor/country-coder';

import {toFacilityRecord} from '../../catalogue/rows';
import {type Database, runImport} from '../../db';
import {computeDuringQuery} from '../../db/overlap';
import {getLocalizedName} from '../osm/names';
import {type OsmExtract, readOsmFile} from '../osm/readOsmFile';
import {buildCatalogue} from './buildCatalogue';
import {findDensestPoint, requireCityBounds} from './cityExtent';
import {inferCityName} from './cityName';
import {countBy} from './collections';
import {Collector} from './collector';
import {resolveFeatures} from './features';
import {type GraphJob, startGraphJob} from './graphJob';
import {saveCity} from './saveCity';
import {indexStagedOutlines, stageOutlines, swapOutlines} from './saveOutlines';
import {type CityImportSummary, createSkippedCounts} from './summary';

interface CityImportOptions {
  /** One name, or a Chinese and a Latin name joined by a space. */
  name?: string;
  bounds?: Bounds;
  mapDatum?: MapDatum;
  /** A GeoTIFF elevation model. */
  elevationPath?: string;
  /** `fraction` runs from 0 to 1 within each stage. */
  onProgress?(stage: 'reading' | 'building' | 'saving', fraction: number): void;
}

function buildCity(
  filePath: string,
  collector: Collector,
  extract: OsmExtract,
  options: CityImportOptions,
) {
  const {geometry, dataDate} = extract;
  const skippedCounts = createSkippedCounts();
  const bounds = requireCityBounds(
    filePath,
    collector.outlines,
    extract,
    options.bounds,
  );
  // splice() releases the tags before the city is saved.
  const features = resolveFeatures(
    collector.elements.splice(0),
    geometry,
    bounds,
    skippedCounts,
  );
  const centre = findDensestPoint(
    features
      .filter(({kind, name}) => kind && name)
      .map(feature => feature.shape.position),
    bounds,
  );
  const territoryCode = iso1A2Code([centre.lon, centre.lat], {
    level: 'territory',
  });
  const city: CityImportSummary['city'] = {
    name:
      getLocalizedName({name: options.name}) ??
      inferCityName(features, centre, filePath),
    bounds,
    centre,
    mapDatum: options.mapDatum ?? (territoryCode === 'CN' ? 'gcj02' : 'wgs84'),
    dataDate,
  };
  const catalogue = buildCatalogue(
    {collector, geometry, features, bounds, territoryCode},
    skippedCounts,
  );
  return {city, catalogue, skippedCounts};
}

async function importExtract(
  database: Database,
  filePath: string,
  graphJob: GraphJob,
  options: CityImportOptions,
): Promise<CityImportSummary> {
  const {onProgress} = options;
  const collector = new Collector();
  const extract = await readOsmFile(filePath, [collector], fraction =>
    onProgress?.('reading', fraction),
  );

  return runImport(database, 'city', async transaction => {
    onProgress?.('building', 0);
    await stageOutlines(transaction, collector.outlines, extract.geometry);
    const [, {city, catalogue, skippedCounts}] = await computeDuringQuery(
      indexStagedOutlines(transaction),
      () => buildCity(filePath, collector, extract, options),
    );
    const {places, facilities} = catalogue;
    graphJob.setFacilities(facilities.map(toFacilityRecord));

    onProgress?.('saving', 0);
    const {streetCount} = await saveCity(transaction, {
      ...catalogue,
      city,
      graphJob,
    });
    await swapOutlines(transaction);
    onProgress?.('saving', 1);

    return {
      city,
      streetCount,
      placeCounts: countBy(places, ({kind}) => kind?.serviceType ?? 'other'),
      facilityCounts: countBy(facilities, ({category}) => category),
      skippedCounts,
    };
  });
}

/** Replaces the stored city with the extract at `filePath`, in one transaction. */
export async function importCity(
  database: Database,
  filePath: string,
  options: CityImportOptions = {},
): Promise<CityImportSummary> {
  const {elevationPath} = options;
  const graphJob = await startGraphJob({filePath, elevationPath});
  try {
    return await importExtract(database, filePath, graphJob, options);
  } finally {
    await graphJob.stop?.();
  }
}
