import {atom} from 'jotai';

import {
  commitDeletionAtom,
  type Deletion,
  undoDeletionAtom,
} from '@/atoms/deletion';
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

/**
 * Newest first. It is a stack because a double tap on a delete button also
 * deletes the row that moves up under the finger.
 */
const undoStackAtom = atom<{name: string; deletion: Deletion}[]>([]);

export const latestDeletionAtom = atom(get => get(undoStackAtom)[0]);

/** Ignores a null `deletion`, which failed. */
export const offerUndoAtom = atom(
  null,
  (get, set, name: string, deletion: Deletion | null) => {
    if (deletion) {
      set(undoStackAtom, [{name, deletion}, ...get(undoStackAtom)]);
    }
  },
);

/** Returns whether the latest deletion was undone. */
export const undoLatestDeletionAtom = atom(null, (get, set) => {
  const [latestEntry, ...olderEntries] = get(undoStackAtom);
  if (!latestEntry || !set(undoDeletionAtom, latestEntry.deletion)) {
    return false;
  }
  set(undoStackAtom, olderEntries);
  return true;
});

export const commitDeletionsAtom = atom(null, (get, set) => {
  for (const {deletion} of get(undoStackAtom)) {
    set(commitDeletionAtom, deletion);
  }
  set(undoStackAtom, []);
});
