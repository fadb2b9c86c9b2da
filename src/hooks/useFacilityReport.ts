import type {Facility} from '@evenway/contract';
import {useAtomValue, useStore} from 'jotai';
import {useMemo} from 'react';

import {displayableReportsAtom, reportsAtom} from '@/atoms/reports';
import {findFacilityReport, type UserReport} from '@/models/report';
import {
  getCatalogueFacility,
  getReportedFacility,
} from '@/models/reportOverlay';

/** Returns the user's saved or withdrawn report of a facility. */
export function useFacilityReport(facilityId: string): UserReport | undefined {
  return findFacilityReport(useAtomValue(reportsAtom), facilityId);
}

/** Returns `facility` with the current version of its report applied. */
export function useReportedFacility(facility: Facility): Facility {
  const reports = useAtomValue(displayableReportsAtom);

  return useMemo(
    () => getReportedFacility(facility, reports),
    [facility, reports],
  );
}

/**
 * Returns `facility` without its report, or null if the user added it. It does
 * not subscribe to the reports, so the result outlives the report's deletion.
 */
export function useCatalogueFacility(facility: Facility): Facility | null {
  const store = useStore();

  return useMemo(
    () => getCatalogueFacility(facility, store.get(reportsAtom)),
    [facility, store],
  );
}
