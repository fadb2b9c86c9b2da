import {createHash} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import {mapRows, RowError, type RowFields, type SurveyRow} from './surveyRows';

export interface IdentifiedRow extends SurveyRow {
  id: string;
}

/** Derives a stable id, so that a row without one is added only once. */
function deriveId(fields: RowFields): string {
  const {category, lat, lon, floor, name, nameZh, nameEn} = fields;
  const key = [category, lat?.toFixed(6), lon?.toFixed(6), floor];
  const digest = createHash('sha256')
    .update(JSON.stringify([...key, name ?? nameZh ?? nameEn]))
    .digest('hex');
  return `survey-${digest.slice(0, 12)}`;
}

/** Combines two rows about one facility. The later `lastVerified` wins a conflict. */
function combineFields(first: SurveyRow, second: SurveyRow): RowFields {
  const favouringFirst = {...second.fields, ...first.fields};
  const favouringSecond = {...first.fields, ...second.fields};
  if (isDeepStrictEqual(favouringFirst, favouringSecond)) {
    return favouringFirst;
  }
  const firstDate = first.fields.lastVerified;
  const secondDate = second.fields.lastVerified;
  if (!firstDate || !secondDate || firstDate === secondDate) {
    throw new RowError(
      `${first.label.toLowerCase()} gives other values for the same facility; remove one, or give them different ids`,
      'id',
    );
  }
  return firstDate > secondDate ? favouringFirst : favouringSecond;
}

/** Returns one row per facility. `resolveId` maps an alias to the facility's id. */
export function groupRows(
  rows: readonly SurveyRow[],
  resolveId: (id: string) => string,
): IdentifiedRow[] {
  const rowsById = new Map<string, IdentifiedRow>();
  mapRows(rows, row => {
    const id = resolveId(row.id ?? deriveId(row.fields));
    const previousRow = rowsById.get(id);
    const fields = previousRow ? combineFields(previousRow, row) : row.fields;
    rowsById.set(id, {...row, id, fields});
  });
  return [...rowsById.values()];
}
