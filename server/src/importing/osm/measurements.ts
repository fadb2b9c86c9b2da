import {RADIANS_PER_DEGREE} from '@evenway/contract';

const CENTIMETRES_PER_INCH = 2.54;
const CENTIMETRES_PER_FOOT = 12 * CENTIMETRES_PER_INCH;

/** A length without a unit is in metres. */
const CENTIMETRES_PER_UNIT = new Map([
  ['', 100],
  ['m', 100],
  ['meter', 100],
  ['meters', 100],
  ['metre', 100],
  ['metres', 100],
  ['cm', 1],
  ['mm', 0.1],
  ['ft', CENTIMETRES_PER_FOOT],
  ["'", CENTIMETRES_PER_FOOT],
  ['in', CENTIMETRES_PER_INCH],
  ['"', CENTIMETRES_PER_INCH],
]);

const QUANTITY_PATTERN = /^~?\s*([+-]?)\s*(\d*[.,]?\d+)\s*(\D*)$/;
/** Building codes give a slope as rise to run, such as 1:12. */
const GRADIENT_PATTERN = /^1\s*[:∶/]\s*([1-9]\d*(?:[.,]\d+)?)$/;
const RANGE_PATTERN = /^([\d.,]+)[^\d-]*-\s*([\d.,]+)(\D*)$/;
const FEET_AND_INCHES_PATTERN = /^(\d+)\s*'\s*(\d*\.?\d+)\s*"$/;

/** Splits a value such as `-0,5 m` into its signed number and its unit. */
function parseQuantity(text: string): {value: number; unit: string} | null {
  const match = QUANTITY_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, sign, digits, unit] = match;
  return {
    value: Number(sign + digits.replace(',', '.')),
    unit: unit.toLowerCase(),
  };
}

/** Removes floating-point error, so that `0.07` is exactly 7 cm. */
function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns the items of a list such as `5%;10%`, and both bounds of a range such as `5-10%`. */
export function splitValues(text: string | undefined): string[] {
  return (text?.split(';') ?? []).flatMap(item => {
    const [, lower, upper, unit] = RANGE_PATTERN.exec(item.trim()) ?? [];
    return lower ? [lower + unit, upper + unit] : [item.trim()];
  });
}

/** Parses an OSM length such as `0.2`, `20 cm` or `2'6"`. Returns null if it is invalid. */
export function parseLengthCm(text: string | undefined): number | null {
  if (text === undefined) {
    return null;
  }
  const imperialMatch = FEET_AND_INCHES_PATTERN.exec(text.trim());
  if (imperialMatch) {
    return roundToHundredths(
      Number(imperialMatch[1]) * CENTIMETRES_PER_FOOT +
        Number(imperialMatch[2]) * CENTIMETRES_PER_INCH,
    );
  }
  const quantity = parseQuantity(text);
  const scale = quantity && CENTIMETRES_PER_UNIT.get(quantity.unit);
  return scale && quantity.value >= 0
    ? roundToHundredths(quantity.value * scale)
    : null;
}

/**
 * Parses an OSM `incline` such as `-10%`, `5°` or `1:12` as a signed percentage,
 * positive uphill. Returns null for a value without a size, such as `up`.
 */
export function parseInclinePercent(text: string | undefined): number | null {
  if (text === undefined) {
    return null;
  }
  const gradientMatch = GRADIENT_PATTERN.exec(text.trim());
  if (gradientMatch) {
    return roundToHundredths(100 / Number(gradientMatch[1].replace(',', '.')));
  }
  const quantity = parseQuantity(text);
  if (quantity?.unit === '' || quantity?.unit === '%') {
    return quantity.value;
  }
  if (quantity?.unit === '°' && Math.abs(quantity.value) < 90) {
    return roundToHundredths(
      100 * Math.tan(quantity.value * RADIANS_PER_DEGREE),
    );
  }
  return null;
}
