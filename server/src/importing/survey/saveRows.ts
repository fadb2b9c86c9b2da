import {sql} from 'kysely';
import {isDeepStrictEqual} from 'node:util';

import {loadFacilities} from '../../catalogue';
import {indexFacilitiesById} from '../../catalogue/facilityId';
import {createRadiusSearch} from '../../catalogue/matches';
import type {FacilityRecord} from '../../catalogue/records';
import {type Database, insertRows} from '../../db';
import {
  applySurveyEntries,
  loadSurveyEntries,
  type SurveyEntry,
} from '../../survey/surveyEntries';
import {buildEntry} from './buildEntry';
import {groupRows, type IdentifiedRow} from './groupRows';
import {mapRows, type SurveyRow} from './surveyRows';

const DUPLICATE_RADIUS_M = 10;

export interface SaveSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  warnings: string[];
}

function describePossibleDuplicates(
  addedRows: IdentifiedRow[],
  mapFacilities: FacilityRecord[],
): string[] {
  const findInRadius = createRadiusSearch(mapFacilities);
  return addedRows.flatMap(({label, fields: {category, lat = 0, lon = 0}}) => {
    const [match] = findInRadius(
      {lat, lon},
      DUPLICATE_RADIUS_M,
      facility => facility.category === category,
    );
    return match
      ? `${label} adds a facility ${Math.round(match.distanceM)} m from the map's ${match.record.id}. If they are the same, give the row that id.`
      : [];
  });
}

async function replaceEntries(transaction: Database, entries: SurveyEntry[]) {
  await transaction
    .deleteFrom('survey_entries')
    .where('id', '=', sql<string>`any(${entries.map(entry => entry.id)})`)
    .execute();
  await insertRows(transaction, 'survey_entries', entries);
}

/** Merges `surveyRows` into the stored survey entries. */
export async function saveRows(
  transaction: Database,
  surveyRows: SurveyRow[],
): Promise<SaveSummary> {
  const mapFacilities = await loadFacilities(transaction);
  const storedEntries = await loadSurveyEntries(transaction);
  const mapFacilitiesById = indexFacilitiesById(mapFacilities);
  const entriesById = new Map(storedEntries.map(entry => [entry.id, entry]));
  const facilitiesById = indexFacilitiesById(
    applySurveyEntries(mapFacilities, storedEntries),
  );

  const rows = groupRows(surveyRows, id => mapFacilitiesById.get(id)?.id ?? id);
  const changedEntries = mapRows(rows, row =>
    buildEntry(row, {
      mapFacility: mapFacilitiesById.get(row.id),
      entry: entriesById.get(row.id),
      facility: facilitiesById.get(row.id),
    }),
  ).filter(
    ({id, fields}) =>
      !isDeepStrictEqual(fields, entriesById.get(id)?.fields ?? {}),
  );
  await replaceEntries(transaction, changedEntries);

  const addedRows = rows.filter(row => !facilitiesById.has(row.id));
  return {
    addedCount: addedRows.length,
    updatedCount: changedEntries.length - addedRows.length,
    unchangedCount: rows.length - changedEntries.length,
    warnings: describePossibleDuplicates(addedRows, mapFacilities),
  };
}
