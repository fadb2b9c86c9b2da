import {toCoordinate} from '@evenway/contract';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {FACILITY_PHOTOS} from './drawing/facilityPhotos';
import type {OsmDocument} from './osmDocument';
import {type Point, projectPoint} from './plane';
import {EAST_LIFT, WEST_LIFT} from './town/station';

interface SurveyRow {
  point: Point;
  photos: (keyof typeof FACILITY_PHOTOS)[];
  columns: Record<string, string | number>;
}

const ADDED_FACILITIES: SurveyRow[] = [
  {
    point: [-62, 138],
    photos: ['ramp'],
    columns: {
      id: 'sample-market-ramp',
      category: 'ramp',
      name_zh: '老街市场坡道',
      name_en: 'Market Hall ramp',
      address_zh: '集市街12号',
      address_en: '12 Market Street',
      slopePercent: 6.5,
    },
  },
  {
    point: [26, 14],
    photos: ['toiletDoor', 'toiletInterior', 'ramp'],
    columns: {
      id: 'sample-avenue-toilet',
      category: 'accessible_toilet',
      name_zh: '海港大道公共厕所',
      name_en: 'Harbour Avenue public toilet',
      address_zh: '海港大道30号',
      address_en: '30 Harbour Avenue',
      doorWidthCm: 95,
      floor: '0',
      hours: '06:00-23:00',
    },
  },
  {
    point: [-112, -366],
    photos: ['parking'],
    columns: {
      id: 'sample-seafront-parking',
      category: 'accessible_parking',
      name_zh: '海滨无障碍车位',
      name_en: 'Seafront accessible bays',
      address_zh: '海湾路',
      address_en: 'Bay Road',
      hours: '24/7',
    },
  },
];

function listLiftUpdates(osmDocument: OsmDocument): SurveyRow[] {
  const describeLift = (point: Point) => ({
    id: `n${osmDocument.getNodeId(point)}-lift`,
    doorWidthCm: 90,
    hours: '05:30-23:30',
  });
  return [
    {point: EAST_LIFT, photos: ['lift'], columns: describeLift(EAST_LIFT)},
    {
      point: WEST_LIFT,
      photos: ['liftBarrier', 'lift'],
      columns: {...describeLift(WEST_LIFT), status: 'under_repair'},
    },
  ];
}

function toGeoJsonFeature({point, photos, columns}: SurveyRow) {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: toCoordinate(projectPoint(point))},
    properties: {
      status: 'open',
      lastVerified: '2026-10-12',
      photos: photos.map(name => `${name}.jpg`).join('|'),
      ...columns,
    },
  };
}

/** Writes the survey and its photos to `outputDirectory`, and returns its path. */
export async function writeSurvey(
  outputDirectory: string,
  osmDocument: OsmDocument,
): Promise<string> {
  await Promise.all(
    Object.entries(FACILITY_PHOTOS).map(([name, svg]) =>
      sharp(Buffer.from(svg)).toFile(path.join(outputDirectory, `${name}.jpg`)),
    ),
  );
  const rows = [...ADDED_FACILITIES, ...listLiftUpdates(osmDocument)];
  const survey = {
    type: 'FeatureCollection',
    features: rows.map(toGeoJsonFeature),
  };
  const surveyPath = path.join(outputDirectory, 'survey.geojson');
  await writeFile(surveyPath, JSON.stringify(survey));
  return surveyPath;
}
