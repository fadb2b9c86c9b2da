import {OperatorError} from '../../errors';
import type {SurveyFields} from '../../survey/surveyEntries';

const MAX_LISTED_ERROR_COUNT = 20;

/** One CSV row or GeoJSON feature. */
export interface RawRow {
  /** Locates the row in messages, such as `Row 5` or `Feature 2`. */
  label: string;
  cells: [header: string, text: string][];
}

export interface RowFields extends SurveyFields {
  /** A name in an unstated language. */
  name?: string;
}

export interface SurveyRow {
  label: string;
  id?: string;
  /** Absolute paths of the source photos. */
  photoFilePaths?: string[];
  fields: RowFields;
}

/** An error in one row, and in the column `header` if given. */
export class RowError extends Error {
  constructor(
    message: string,
    readonly header?: string,
  ) {
    super(message);
  }
}

/** Maps all `rows`, then throws one `OperatorError` that lists each `RowError`. */
export function mapRows<Row extends {label: string}, Result>(
  rows: readonly Row[],
  mapRow: (row: Row) => Result,
): Result[] {
  const results: Result[] = [];
  const messages: string[] = [];
  for (const row of rows) {
    try {
      results.push(mapRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      const column = error.header ? `, column "${error.header}"` : '';
      messages.push(`${row.label}${column}: ${error.message}.`);
    }
  }
  if (messages.length > 0) {
    throw new OperatorError(
      [
        ...messages.slice(0, MAX_LISTED_ERROR_COUNT),
        `Nothing was imported. Rows with errors: ${messages.length} of ${rows.length}.`,
      ].join('\n'),
    );
  }
  return results;
}
