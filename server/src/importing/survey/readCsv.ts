import {CsvError, type Options, parse} from 'csv-parse/sync';

import {OperatorError} from '../../errors';
import {findColumn} from './columns';
import {mapRows, type RawRow, RowError} from './surveyRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MIN_KNOWN_COLUMN_COUNT = 2;

function parseRecords(text: string, options: Options): string[][] {
  return parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

/** Finds the row, and the delimiter, that give the most known column names. */
function findHeader(text: string): {delimiter: string; rowIndex: number} {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRecords(text, {
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).map((record, rowIndex) => ({
      delimiter,
      rowIndex,
      knownColumnCount: record.filter(findColumn).length,
    })),
  );
  const [header] = candidates
    .filter(({knownColumnCount}) => knownColumnCount >= MIN_KNOWN_COLUMN_COUNT)
    .sort((a, b) => b.knownColumnCount - a.knownColumnCount);
  if (!header) {
    throw new OperatorError(
      `The first ${MAX_HEADER_ROW_NUMBER} rows contain no header: name the columns, such as "category,name,lat,lon" or "id,status" (see docs/surveys.md).`,
    );
  }
  return header;
}

function parseAllRecords(text: string, delimiter: string): string[][] {
  try {
    return parseRecords(text, {delimiter});
  } catch (error) {
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      throw new OperatorError(
        `Row ${Number(error.records) + 1}: a quotation mark is never closed.`,
      );
    }
    throw error;
  }
}

function hasText(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}

/** Returns the data rows, numbered as a spreadsheet shows them. */
export function readCsv(text: string): RawRow[] {
  const {delimiter, rowIndex} = findHeader(text);
  const records = parseAllRecords(text, delimiter);
  const headers = records[rowIndex].map(header => header.trim());
  const unterminatedRecord = /[\r\n]$/.test(text) ? null : records.at(-1);
  const dataRows = records
    .map((record, index) => ({label: `Row ${index + 1}`, record}))
    .slice(rowIndex + 1)
    .filter(({record}) => hasText(record));

  return mapRows(dataRows, ({label, record}) => {
    const cellCounts = `it has ${record.length} cells and the header has ${headers.length}`;
    if (hasText(record.slice(headers.length))) {
      throw new RowError(
        `${cellCounts}; put a value that contains "${delimiter}" in quotation marks`,
      );
    }
    if (record === unterminatedRecord && record.length < headers.length) {
      throw new RowError(`${cellCounts}; the file appears to be truncated`);
    }
    return {
      label,
      cells: headers.map((header, index) => [header, record[index] ?? '']),
    };
  });
}
