import {toCoordinate} from '@evenway/contract';

import {
  getReportedFacilityId,
  getVerificationDate,
  type UserReport,
} from './report';

function toFeature(report: UserReport) {
  const {category, name, status, attributes, note} = report;
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: toCoordinate(report)},
    properties: {
      id: getReportedFacilityId(report),
      category,
      name,
      status,
      slopePercent: attributes.slopePercent ?? null,
      doorWidthCm: attributes.doorWidthCm ?? null,
      floor: attributes.floor ?? null,
      hours: attributes.hours ?? null,
      note,
      lastVerified: getVerificationDate(report),
    },
  };
}

/** Returns the saved reports as GeoJSON that `import:facilities` accepts. */
export function exportReports(reports: readonly UserReport[]): string {
  const features = reports
    .filter(({state}) => state === 'saved')
    .map(toFeature);
  // Indented, because mail apps hard-wrap long lines and would split a string.
  return JSON.stringify({type: 'FeatureCollection', features}, null, 1);
}
