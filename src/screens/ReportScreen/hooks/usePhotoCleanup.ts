import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {deleteUnusedPhotosAtom} from '@/atoms/reportPhotos';

import type {FormSource} from '../formSource';
import type {ReportForm} from './useReportForm';

/** When the form closes, deletes the photos that it held and no record kept. */
export function usePhotoCleanup(
  {subscribe}: ReportForm,
  {baseValues, draftValues}: FormSource,
): void {
  const deleteUnusedPhotos = useSetAtom(deleteUnusedPhotosAtom);

  useEffect(() => {
    const paths = new Set(baseValues.photoUris);
    draftValues?.photoUris.forEach(path => paths.add(path));
    const unsubscribe = subscribe({
      name: 'photoUris',
      formState: {values: true},
      callback: ({values}) => values.photoUris.forEach(path => paths.add(path)),
    });
    return () => {
      unsubscribe();
      deleteUnusedPhotos([...paths]);
    };
  }, [subscribe, baseValues, draftValues, deleteUnusedPhotos]);
}
