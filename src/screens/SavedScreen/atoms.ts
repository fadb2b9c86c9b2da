import {atom} from 'jotai';

import {draftsAtom, reportsAtom} from '@/atoms/reports';
import type {UserReport} from '@/models/report';
import type {ReportDraft} from '@/models/reportDraft';

export interface ReportEntry {
  report: UserReport | ReportDraft;
  hasUnsavedEdit: boolean;
}

/** One entry per report: first those that exist only as drafts, then the rest. */
export const reportEntriesAtom = atom<ReportEntry[]>(get => {
  const reports = get(reportsAtom);
  const drafts = get(draftsAtom);
  const reportIds = new Set(reports.map(({id}) => id));
  const draftIds = new Set(drafts.map(({id}) => id));

  return [
    ...drafts
      .filter(({id}) => !reportIds.has(id))
      .map(draft => ({report: draft, hasUnsavedEdit: false})),
    ...reports.map(report => ({
      report,
      hasUnsavedEdit: draftIds.has(report.id),
    })),
  ];
});

export const reportCountAtom = atom(get => get(reportEntriesAtom).length);
