import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

import {memoize} from '../osm/memoize';
import {RowError} from './surveyRows';

dayjs.extend(customParseFormat);

const ISO_FORMAT = 'YYYY-MM-DD';
const EARLIEST_DATE = '1990-01-01';
const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d{2}.*$/;

/** The formats apply to the result of `normalizeDate`. */
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YY',
];
const DAY_FIRST = [...UNAMBIGUOUS_FORMATS, 'D M YYYY', 'D M YY'];
const MONTH_FIRST = [...UNAMBIGUOUS_FORMATS, 'M D YYYY', 'M D YY'];
const YEAR_FIRST = [...UNAMBIGUOUS_FORMATS, 'YY M D'];
const FIELD_ORDERS = [DAY_FIRST, MONTH_FIRST, YEAR_FIRST];

/** Turns `04-MAR-25 9:30` into `4 Mar 25`. */
function normalizeDate(text: string): string {
  return text
    .normalize('NFKC')
    .replace(TIME_SUFFIX_PATTERN, '')
    .toLowerCase()
    .replace(/[\s,./\-年月日]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .replace(/\b[a-z]/g, letter => letter.toUpperCase())
    .trim();
}

function parseIsoDate(text: string, formats: string[]): string | null {
  // No locale puts the month first between full stops.
  if (formats === MONTH_FIRST && /^\d\d?\.\d/.test(text)) {
    return null;
  }
  const date = dayjs(normalizeDate(text), formats, true);
  return date.isValid() ? date.format(ISO_FORMAT) : null;
}

function selectDate(text: string, candidateDates: string[]): string {
  if (candidateDates.length === 0) {
    throw new RowError(`"${text}" is not a date; write it as ${ISO_FORMAT}`);
  }
  // The surveyor's time zone may be a day ahead of this machine's.
  const latestDate = dayjs().add(1, 'day').format(ISO_FORMAT);
  const dates = [...new Set(candidateDates)].filter(
    date => date >= EARLIEST_DATE && date <= latestDate,
  );
  if (dates.length === 0) {
    throw new RowError(`"${text}" is not between ${EARLIEST_DATE} and today`);
  }
  if (dates.length > 1) {
    throw new RowError(
      `"${text}" can mean ${dates.join(' or ')}; write it as ${ISO_FORMAT}`,
    );
  }
  return dates[0];
}

/**
 * Returns a parser from a date cell to `YYYY-MM-DD`. It accepts `03/04/2025`
 * only if another of the file's `dateTexts` settles the order of the fields.
 */
export function createDateParser(
  dateTexts: readonly string[],
): (text: string) => string {
  const validTexts = [...new Set(dateTexts)].filter(text =>
    FIELD_ORDERS.some(formats => parseIsoDate(text, formats)),
  );
  const commonOrders = FIELD_ORDERS.filter(formats =>
    validTexts.every(text => parseIsoDate(text, formats)),
  );
  const fieldOrders = commonOrders.length > 0 ? commonOrders : FIELD_ORDERS;
  return memoize(text =>
    selectDate(
      text,
      fieldOrders.flatMap(formats => parseIsoDate(text, formats) ?? []),
    ),
  );
}
