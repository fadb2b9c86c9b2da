import {
  ATTRIBUTE_RANGES,
  type City,
  FACILITY_CATEGORIES,
  isInsideBounds,
  type LatLon,
  latLonSchema,
} from '@evenway/contract';
import {z} from 'zod';

import {i18n} from '@/i18n';

import {type AttributeName, CATEGORY_ATTRIBUTES} from './report';
import {type ReportFormValues, reportFormValuesSchema} from './reportDraft';

export const MAX_TEXT_LENGTHS = {name: 60, floor: 60, hours: 255, note: 500};

const UNIT_SUFFIXES = {
  slopePercent: /\s*%$/,
  doorWidthCm: /\s*(cm|[厘釐]米|公分)$/i,
};
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Counts code points, not UTF-16 units, after trimming. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

/** Pasted text can hold line breaks and control characters, which a survey cannot. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}\uFFFD]+/gu, ' ');
}

/** Accepts full-width characters, a decimal comma and `unitSuffix`. NaN if invalid. */
function parseMeasurement(text: string, unitSuffix: RegExp): number {
  const decimal = text
    .normalize('NFKC')
    .replace(unitSuffix, '')
    .replace(/[,。]/, '.');
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
}

function createTextSchema(name: keyof typeof MAX_TEXT_LENGTHS) {
  const max = MAX_TEXT_LENGTHS[name];
  return z
    .string()
    .overwrite(text => (name === 'note' ? text : toSingleLine(text)))
    .trim()
    .refine(
      text => countCharacters(text) <= max,
      i18n.t('report.error.tooLong', {max}),
    );
}

function createMeasurementSchema(name: keyof typeof ATTRIBUTE_RANGES) {
  const {min, max} = ATTRIBUTE_RANGES[name];
  return z
    .string()
    .trim()
    .transform(text =>
      text ? parseMeasurement(text, UNIT_SUFFIXES[name]) : undefined,
    )
    .refine(
      value => value === undefined || (value >= min && value <= max),
      i18n.t('report.error.number', {min, max}),
    );
}

/** `city` is undefined until the first connection, which must not block a report. */
export function isOutsideCity(
  position: LatLon,
  city: City | undefined,
): boolean {
  return city !== undefined && !isInsideBounds(position, city.bounds);
}

function createPositionSchema(city: City | undefined) {
  return z
    .object(latLonSchema.shape, i18n.t('report.error.position'))
    .refine(
      position => !isOutsideCity(position, city),
      i18n.t('report.error.outsideCity', {city: city?.name ?? ''}),
    );
}

/** The form keeps the text of a hidden field, in case the category changes back. */
function clearHiddenAttributes(values: ReportFormValues): ReportFormValues {
  const getText = (name: AttributeName) =>
    values.category && CATEGORY_ATTRIBUTES[values.category].includes(name)
      ? values[name]
      : '';
  return {
    ...values,
    slopePercent: getText('slopePercent'),
    doorWidthCm: getText('doorWidthCm'),
    floor: getText('floor'),
    hours: getText('hours'),
  };
}

/** Returns a schema that parses the form's values into the fields of a report. */
export function createReportFormSchema(city: City | undefined) {
  const {shape} = reportFormValuesSchema;
  const fieldsSchema = reportFormValuesSchema.extend({
    category: shape.category.pipe(
      z.enum(FACILITY_CATEGORIES, i18n.t('report.error.category')),
    ),
    name: createTextSchema('name').min(1, i18n.t('report.error.name')),
    position: shape.position.pipe(createPositionSchema(city)),
    slopePercent: createMeasurementSchema('slopePercent'),
    doorWidthCm: createMeasurementSchema('doorWidthCm'),
    floor: createTextSchema('floor').transform(text => text || undefined),
    hours: createTextSchema('hours').transform(text => text || undefined),
    note: createTextSchema('note'),
  });

  return reportFormValuesSchema
    .transform(clearHiddenAttributes)
    .pipe(fieldsSchema)
    .transform(
      ({position, slopePercent, doorWidthCm, floor, hours, ...fields}) => ({
        ...fields,
        ...position,
        attributes: {slopePercent, doorWidthCm, floor, hours},
      }),
    );
}

export type ReportFields = z.output<ReturnType<typeof createReportFormSchema>>;
