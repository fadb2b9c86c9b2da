import type {Facility} from '@evenway/contract';
import {useAtomValue} from 'jotai';
import {useCallback} from 'react';

import {displayableReportsAtom} from '@/atoms/reports';
import {applyReports} from '@/models/reportOverlay';

/** Returns `applyReports`, bound to the user's reports. */
export function useApplyReports(): (
  facilities: readonly Facility[],
) => Facility[] {
  const reports = useAtomValue(displayableReportsAtom);

  return useCallback(
    facilities => applyReports(facilities, reports),
    [reports],
  );
}
