import isEqual from 'fast-deep-equal';
import {useStore} from 'jotai';
import {useCallback, useEffect, useState} from 'react';

import {draftsAtom, removeDraftsAtom, saveDraftAtom} from '@/atoms/reports';
import {showToastAtom} from '@/atoms/toast';
import {i18n} from '@/i18n';

import type {FormSource} from '../formSource';
import type {ReportForm} from './useReportForm';

/** Stores a draft on every change, so that it survives the app being killed. */
export function useDraftAutosave(
  {getValues, subscribe}: ReportForm,
  {identity, baseValues, draftValues}: FormSource,
) {
  const store = useStore();
  const [hasChanges, setHasChanges] = useState(draftValues !== undefined);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  /** Returns whether storage now matches the form. */
  const storeDraft = useCallback(() => {
    const values = {...getValues()};
    const isChanged = !isEqual(values, baseValues);
    setHasChanges(isChanged);
    const updatedAt = new Date().toISOString();
    return isChanged
      ? store.set(saveDraftAtom, {
          ...identity,
          state: 'draft',
          values,
          updatedAt,
        })
      : store.set(removeDraftsAtom, [identity.id]);
  }, [getValues, identity, baseValues, store]);

  useEffect(() => {
    // Retrying on each keystroke would repeat the failure toast. Leaving retries.
    if (hasWriteFailed) {
      return;
    }
    return subscribe({
      formState: {values: true},
      callback: ({type}) => {
        if (type === 'change') {
          setHasWriteFailed(!storeDraft());
        }
      },
    });
  }, [subscribe, storeDraft, hasWriteFailed]);

  useEffect(
    () => () => {
      if (store.get(draftsAtom).some(({id}) => id === identity.id)) {
        store.set(showToastAtom, i18n.t('report.draft.kept'));
      }
    },
    [identity.id, store],
  );

  return {hasChanges, hasWriteFailed, storeDraft};
}
