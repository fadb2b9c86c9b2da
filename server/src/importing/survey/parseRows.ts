import {
  type Bounds,
  isInsideBounds,
  type LatLon,
  type MapDatum,
  toLatLon,
} from '@evenway/contract';
import gcoord from 'gcoord';

import {type Column, findColumn} from './columns';
import {createDateParser} from './dateParser';
import {
  parseCategory,
  parseDegrees,
  parseDoorWidth,
  parseFloor,
  parseId,
  parseSlope,
  parseStatus,
  parseText,
} from './parseCells';
import {parsePhotoPaths} from './photos';
import {
  mapRows,
  type RawRow,
  RowError,
  type RowFields,
  type SurveyRow,
} from './surveyRows';

const BLANK_CELL_PATTERN = /^[-–—/]*$/;
const NO_VALUE_PATTERN = /^(n\/?a|nan|null|none|无|無)$/i;

interface RowOptions {
  cityBounds: Bounds;
  datum?: MapDatum;
  /** The directory of the survey file, from which photo paths resolve. */
  surveyDirectory: string;
}

function isBlankCell(column: Column, text: string): boolean {
  // A status of "none" may mean that the facility is gone, so it is an error.
  return (
    BLANK_CELL_PATTERN.test(text) ||
    (column !== 'status' && NO_VALUE_PATTERN.test(text))
  );
}

/** Returns a function that parses one column of `row`; a blank cell is undefined. */
function createCellReader(row: RawRow) {
  const cells = new Map<Column, {header: string; text: string}>();
  for (const [header, rawText] of row.cells) {
    const column = findColumn(header);
    const text = rawText.trim();
    if (!column || isBlankCell(column, text)) {
      continue;
    }
    const otherCell = cells.get(column);
    if (otherCell && otherCell.text !== text && column !== 'note') {
      throw new RowError(
        `the column "${otherCell.header}" also gives ${column}; remove or rename one`,
        header,
      );
    }
    cells.set(column, {header, text});
  }

  return <Value>(column: Column, parseCell: (text: string) => Value) => {
    const cell = cells.get(column);
    try {
      return cell && parseCell(cell.text);
    } catch (error) {
      throw error instanceof RowError
        ? new RowError(error.message, cell?.header)
        : error;
    }
  };
}

function getPosition(
  {lat, lon}: Partial<LatLon>,
  {cityBounds, datum}: RowOptions,
): LatLon | undefined {
  if (lat === undefined && lon === undefined) {
    return undefined;
  }
  if (lat === undefined || lon === undefined) {
    throw new RowError(
      'lat and lon must be given together',
      lat === undefined ? 'lat' : 'lon',
    );
  }
  const position =
    datum === 'gcj02'
      ? toLatLon(gcoord.transform([lon, lat], gcoord.GCJ02, gcoord.WGS84))
      : {lat, lon};
  if (!isInsideBounds(position, cityBounds)) {
    const isSwapped = isInsideBounds({lat: lon, lon: lat}, cityBounds);
    const hint = isSwapped ? '; the two values are swapped' : '';
    throw new RowError(`lat ${lat}, lon ${lon} is outside the city${hint}`);
  }
  return position;
}

function parseRow(
  row: RawRow,
  parseDate: (text: string) => string,
  options: RowOptions,
): SurveyRow {
  const readCell = createCellReader(row);
  const lat = readCell('lat', parseDegrees);
  const lon = readCell('lon', parseDegrees);
  const fields: RowFields = {
    category: readCell('category', parseCategory),
    ...getPosition({lat, lon}, options),
    name: readCell('name', parseText),
    nameZh: readCell('nameZh', parseText),
    nameEn: readCell('nameEn', parseText),
    addressZh:
      readCell('addressZh', parseText) ?? readCell('address', parseText),
    addressEn:
      readCell('addressEn', parseText) ?? readCell('address', parseText),
    status: readCell('status', parseStatus),
    slopePercent: readCell('slopePercent', parseSlope),
    doorWidthCm: readCell('doorWidthCm', parseDoorWidth),
    floor: readCell('floor', parseFloor),
    hours: readCell('hours', parseText),
    lastVerified: readCell('lastVerified', parseDate),
  };
  return {
    label: row.label,
    id: readCell('id', parseId),
    photoFilePaths: readCell('photos', text =>
      parsePhotoPaths(text, options.surveyDirectory),
    ),
    // Blank cells are omitted, so that spreading `fields` keeps earlier values.
    fields: Object.fromEntries(
      Object.entries(fields).filter(([, value]) => value !== undefined),
    ),
  };
}

/** Parses all `rows`, or throws an `OperatorError` that lists the bad ones. */
export function parseRows(rows: RawRow[], options: RowOptions): SurveyRow[] {
  const dateTexts = rows
    .flatMap(row => row.cells)
    .filter(([header]) => findColumn(header) === 'lastVerified')
    .map(([, text]) => text.trim());
  const parseDate = createDateParser(dateTexts);
  return mapRows(rows, row => parseRow(row, parseDate, options));
}
