import {z} from 'zod';

import {getErrorMessage, OperatorError} from '../../errors';
import {findColumn} from './columns';
import {mapRows, type RawRow, RowError} from './surveyRows';

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()),
});

const propertiesSchema = z.record(z.string(), z.unknown());

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  geometry: z
    .object({
      type: z.literal('Point'),
      coordinates: z.array(z.union([z.number(), z.string()])).min(2),
    })
    .nullish(),
  properties: propertiesSchema.nullish(),
});

function parseFeatures(text: string): unknown[] {
  let json;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new OperatorError(
      `The file is not valid JSON (${getErrorMessage(error)}).`,
    );
  }
  const collection = collectionSchema.safeParse(json);
  if (!collection.success) {
    throw new OperatorError('The file is not a GeoJSON FeatureCollection.');
  }
  return collection.data.features;
}

/** Formats a property as the text of a CSV cell. */
function formatCell(value: unknown): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(formatCell).join('; ');
  }
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** Unnests `attributes`, so that a facility reads as the API returns it. */
function flattenProperty([key, value]: [string, unknown]): [string, unknown][] {
  const attributes =
    key === 'attributes' && propertiesSchema.safeParse(value).data;
  return attributes ? Object.entries(attributes) : [[key, value]];
}

function getCells(feature: z.infer<typeof featureSchema>): RawRow['cells'] {
  let entries = Object.entries(feature.properties ?? {}).flatMap(
    flattenProperty,
  );
  if (!entries.some(([key]) => findColumn(key) === 'id')) {
    entries.push(['id', feature.id]);
  }
  if (feature.geometry) {
    // GIS tools leave stale coordinate properties behind when a point is moved.
    entries = entries.filter(([key]) => {
      const column = findColumn(key);
      return column !== 'lat' && column !== 'lon';
    });
    const [lon, lat] = feature.geometry.coordinates;
    entries.push(['lat', lat], ['lon', lon]);
  }
  return entries.map(([key, value]) => [key, formatCell(value)]);
}

export function readGeoJson(text: string): RawRow[] {
  const features = parseFeatures(text).map((json, index) => ({
    label: `Feature ${index + 1}`,
    json,
  }));
  return mapRows(features, ({label, json}) => {
    const feature = featureSchema.safeParse(json);
    if (!feature.success) {
      throw new RowError(
        'it must be a Feature whose geometry is a Point with numeric coordinates, or null',
      );
    }
    return {label, cells: getCells(feature.data)};
  });
}
