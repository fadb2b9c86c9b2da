import type {MapDatum} from '@evenway/contract';
import path from 'node:path';

import {type Database, runImport} from '../../db';
import type {MediaImportOptions} from '../../media/mapImages';
import {requireCity} from '../requireCity';
import {findColumn} from './columns';
import {parseRows} from './parseRows';
import {storePhotos} from './photos';
import {readSurveyFile} from './readSurveyFile';
import {saveRows, type SaveSummary} from './saveRows';
import type {RawRow} from './surveyRows';

export interface SurveyImportOptions extends MediaImportOptions {
  /** A WHATWG encoding label; `utf-8` by default. */
  encoding?: string;
  /** The datum of the file's coordinates; `wgs84` by default. */
  datum?: MapDatum;
  /** Discards all previously imported surveys. */
  replace?: boolean;
}

export interface SurveyImportSummary extends SaveSummary {
  photoCount: number;
}

function describeUnknownColumns(rawRows: RawRow[]): string[] {
  const headers = rawRows.flatMap(({cells}) =>
    cells.filter(([, text]) => text.trim()).map(([header]) => header),
  );
  return [...new Set(headers)]
    .filter(header => !findColumn(header))
    .map(header => `The column "${header}" is unknown and was ignored.`);
}

/** Adds and updates the facilities in a CSV or GeoJSON file: all rows or none. */
export async function importSurvey(
  database: Database,
  filePath: string,
  options: SurveyImportOptions,
): Promise<SurveyImportSummary> {
  const rawRows = await readSurveyFile(filePath, options.encoding);
  const parsedRows = parseRows(rawRows, {
    cityBounds: (await requireCity(database)).bounds,
    datum: options.datum,
    surveyDirectory: path.dirname(path.resolve(filePath)),
  });
  const rows = await storePhotos(parsedRows, options);
  const summary = await runImport(database, 'survey', async transaction => {
    if (options.replace) {
      await transaction.deleteFrom('survey_entries').execute();
    }
    return saveRows(transaction, rows);
  });
  return {
    ...summary,
    photoCount: new Set(rows.flatMap(row => row.fields.photoPaths ?? [])).size,
    warnings: [...describeUnknownColumns(rawRows), ...summary.warnings],
  };
}
