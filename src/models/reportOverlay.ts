import {
  type Facility,
  type FacilityAttributes,
  type FacilityStatus,
  isOutOfService,
} from '@evenway/contract';

import {
  CATEGORY_ATTRIBUTES,
  findFacilityReport,
  getReportedFacilityId,
  getVerificationDate,
  type UserReport,
} from './report';

/** Keeps the catalogue's attributes that the report form did not ask for. */
function mergeAttributes(
  report: UserReport,
  facility: Facility,
): FacilityAttributes {
  const attributes = {...facility.attributes};
  for (const category of [facility.category, report.category]) {
    CATEGORY_ATTRIBUTES[category].forEach(name => delete attributes[name]);
  }
  return {...attributes, ...report.attributes};
}

/** An old report must not hide a closure that was verified after it. */
function mergeStatus(report: UserReport, facility: Facility): FacilityStatus {
  const hasNewerClosure =
    isOutOfService(facility.status) &&
    facility.lastVerified !== null &&
    facility.lastVerified > getVerificationDate(report);
  return hasNewerClosure ? facility.status : report.status;
}

/** Returns the facility as `report` describes it, over `facility` if there is one. */
export function applyReport(
  report: UserReport,
  facility: Facility | null = report.facilitySnapshot,
): Facility {
  return {
    id: getReportedFacilityId(report),
    category: report.category,
    name: report.name,
    lat: report.lat,
    lon: report.lon,
    address: facility?.address ?? '',
    attributes: facility
      ? mergeAttributes(report, facility)
      : report.attributes,
    status: facility ? mergeStatus(report, facility) : report.status,
    photos: [...report.photoUris, ...(facility?.photos ?? [])],
    lastVerified: getVerificationDate(report),
    source: 'user',
  };
}

/**
 * Overlays each saved report on its catalogue facility, and appends those whose
 * facility is not in `facilities`. The caller filters and sorts the result.
 */
export function applyReports(
  facilities: readonly Facility[],
  reports: readonly UserReport[],
): Facility[] {
  const facilitiesById = new Map(
    facilities.map(facility => [facility.id, facility]),
  );
  for (const report of reports.filter(({state}) => state === 'saved')) {
    const id = getReportedFacilityId(report);
    facilitiesById.set(id, applyReport(report, facilitiesById.get(id)));
  }
  return [...facilitiesById.values()];
}

/** Reverses `applyReport`. Returns null for a facility that the user added. */
export function getCatalogueFacility(
  facility: Facility,
  reports: readonly UserReport[],
): Facility | null {
  return facility.source === 'catalogue'
    ? facility
    : (findFacilityReport(reports, facility.id)?.facilitySnapshot ?? null);
}

/**
 * Returns the current version of one facility, overlaid or not. A withdrawn
 * report still describes a facility that has no catalogue version.
 */
export function getReportedFacility(
  facility: Facility,
  reports: readonly UserReport[],
): Facility {
  const report = findFacilityReport(reports, facility.id);
  if (!report) {
    return facility;
  }
  const catalogueFacility = getCatalogueFacility(facility, reports);
  return catalogueFacility && report.state === 'withdrawn'
    ? catalogueFacility
    : applyReport(report, catalogueFacility);
}
