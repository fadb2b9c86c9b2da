import {
  FACILITY_CATEGORIES,
  type FacilityCategory,
  type PlaceType,
  placeTypeSchema,
} from '@evenway/contract';

import type {CityRecord} from '../../catalogue/records';

const SKIP_REASONS = {
  duplicate: 'merged into another entry for the same thing',
  unnamed: 'places with no name',
  outOfUse: 'vacant, disused or not yet built',
  private: 'private',
  notAccessible: 'facilities tagged wheelchair=no',
  outsideBounds: "outside the city's bounds",
  missingGeometry: 'with nodes missing from the file',
};

export type SkippedCounts = Record<keyof typeof SKIP_REASONS, number>;

export interface CityImportSummary {
  city: Omit<CityRecord, 'attribution'>;
  streetCount: number;
  placeCounts: Partial<Record<PlaceType, number>>;
  facilityCounts: Partial<Record<FacilityCategory, number>>;
  skippedCounts: SkippedCounts;
}

export function createSkippedCounts(): SkippedCounts {
  return {
    duplicate: 0,
    unnamed: 0,
    outOfUse: 0,
    private: 0,
    notAccessible: 0,
    outsideBounds: 0,
    missingGeometry: 0,
  };
}

function formatSection(
  title: string,
  rows: [label: string, count: number][],
): string[] {
  const total = rows.reduce((sum, [, count]) => sum + count, 0);
  return [
    `${title}: ${total.toLocaleString('en')}`,
    ...rows.map(
      ([label, count]) => `${count.toLocaleString('en').padStart(9)}  ${label}`,
    ),
  ];
}

export function formatCitySummary(summary: CityImportSummary): string {
  const {city, streetCount, placeCounts, facilityCounts} = summary;
  const {west, south, east, north} = city.bounds;
  const skippedCounts = new Map(Object.entries(summary.skippedCounts));
  return [
    `Imported ${[...new Set([city.name.zh, city.name.en])].join(' ')}`,
    `Data date: ${city.dataDate ?? 'not stated in the file'}`,
    `Bounds: ${[west, south, east, north].map(degrees => degrees.toFixed(4)).join(',')}`,
    `Map datum: ${city.mapDatum}`,
    `Streets and paths: ${streetCount.toLocaleString('en')}`,
    ...formatSection(
      'Places',
      placeTypeSchema.options.map(type => [type, placeCounts[type] ?? 0]),
    ),
    ...formatSection(
      'Facilities',
      FACILITY_CATEGORIES.map(category => [
        category,
        facilityCounts[category] ?? 0,
      ]),
    ),
    ...formatSection(
      'Skipped',
      Object.entries(SKIP_REASONS).map(([reason, label]) => [
        label,
        skippedCounts.get(reason) ?? 0,
      ]),
    ),
  ].join('\n');
}
