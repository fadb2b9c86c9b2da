import {
  ATTRIBUTE_RANGES,
  FACILITY_CATEGORIES,
  FACILITY_STATUSES,
  type FacilityCategory,
  type FacilityStatus,
  MAX_ID_LENGTH,
} from '@evenway/contract';

import {
  FACILITY_LABELS,
  FACILITY_SYNONYMS,
} from '../../catalogue/facilityLabels';
import {parseInclinePercent, parseLengthCm} from '../osm/measurements';
import {RowError} from './surveyRows';
import {createTermLookup} from './terms';

const MAX_TEXT_LENGTH = 255;
const DECIMAL_PATTERN = /^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i;
/** A spreadsheet may save 12 % as 0.12, which must not read as nearly level. */
const MIN_UNITLESS_SLOPE = 0.5;

const CATEGORY_PREFIXES = ['', 'accessible ', 'disabled ', '无障碍'];

const STATUS_SYNONYMS: Record<FacilityStatus, string[]> = {
  open: ['in service', 'working', '开放', '开放中', '正常', '可用', '可使用'],
  closed: ['out of service', '关闭', '已关闭', '停用', '不可用', '暂停使用'],
  under_repair: ['out of order', 'broken', '维修中', '维修', '检修', '故障'],
  unknown: ['未知', '状态未知', '不详'],
};

const findCategory = createTermLookup(FACILITY_CATEGORIES, category =>
  Object.values(FACILITY_LABELS[category])
    .concat(FACILITY_SYNONYMS[category])
    .flatMap(word => CATEGORY_PREFIXES.map(prefix => prefix + word)),
);

const findStatus = createTermLookup(
  FACILITY_STATUSES,
  status => STATUS_SYNONYMS[status],
);

/** Converts full-width characters and the typographic minus sign to ASCII. */
function normalizeNumber(text: string): string {
  return text.normalize('NFKC').replace('−', '-');
}

function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

function requireInRange(
  text: string,
  value: number | null,
  {min, max}: {min: number; max: number},
  unit: string,
): number {
  if (value === null || value < min || value > max) {
    throw new RowError(
      `"${text}" is not a number from ${min} to ${max} ${unit}`,
    );
  }
  return value;
}

export function parseDegrees(text: string): number {
  const degrees = parseDecimal(normalizeNumber(text).replace(/\s*°$/, ''));
  return requireInRange(text, degrees, {min: -180, max: 180}, 'degrees');
}

export function parseSlope(text: string): number {
  const normalizedText = normalizeNumber(text).replace('度', '°');
  const decimal = parseDecimal(normalizedText);
  if (decimal !== null && decimal > 0 && decimal < MIN_UNITLESS_SLOPE) {
    throw new RowError(
      `"${text}" may be a fraction or a percentage; write it with %`,
    );
  }
  const percent = decimal ?? parseInclinePercent(normalizedText);
  return requireInRange(text, percent, ATTRIBUTE_RANGES.slopePercent, '%');
}

export function parseDoorWidth(text: string): number {
  const normalizedText = normalizeNumber(text)
    .replace(/[厘釐]米|公分/, 'cm')
    .replace('毫米', 'mm')
    .replace('米', 'm');
  const widthCm = parseDecimal(normalizedText) ?? parseLengthCm(normalizedText);
  return requireInRange(text, widthCm, ATTRIBUTE_RANGES.doorWidthCm, 'cm');
}

export function parseCategory(text: string): FacilityCategory {
  const category = findCategory(text);
  if (!category) {
    throw new RowError(
      `"${text}" is not one of ${FACILITY_CATEGORIES.join(', ')}`,
    );
  }
  return category;
}

export function parseStatus(text: string): FacilityStatus {
  const status = findStatus(text);
  if (!status) {
    throw new RowError(
      `"${text}" is not one of ${FACILITY_STATUSES.join(', ')}`,
    );
  }
  return status;
}

export function parseText(text: string): string {
  const normalizedText = text.normalize('NFC').replace(/\s+/g, ' ');
  if (/[\p{Cc}\p{Cs}\uFFFD]/u.test(normalizedText)) {
    throw new RowError(
      'the text contains a control or replacement character; check the encoding of its source',
    );
  }
  if ([...normalizedText].length > MAX_TEXT_LENGTH) {
    throw new RowError(`the text is longer than ${MAX_TEXT_LENGTH} characters`);
  }
  return normalizedText;
}

/** Keeps a label such as `B1`, and writes a number such as `−1.0` as `-1`. */
export function parseFloor(text: string): string {
  const level = /^(-?\d+)(\.0+)?$/.exec(normalizeNumber(text))?.[1];
  return level ?? parseText(text);
}

export function parseId(text: string): string {
  // URL parsers drop a path segment such as "..", so /facilities/:id would miss it.
  if (text.length > MAX_ID_LENGTH || !/[\p{L}\p{N}]/u.test(text)) {
    throw new RowError(
      `an id must contain a letter or digit, and at most ${MAX_ID_LENGTH} characters`,
    );
  }
  return parseText(text);
}
