import {useRef, useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import type {ReportFormValues} from '@/models/reportDraft';
import type {PhotoSource} from '@/services/photos';

import {PHOTO_LIMITS, type PhotoError, pickAndStorePhotos} from '../photoRules';

export function useFormPhotos() {
  const {t} = useTranslation();
  const {photos, screenReader} = useServices();
  const {getValues} = useFormContext<ReportFormValues>();
  const {field} = useController<ReportFormValues, 'photoUris'>({
    name: 'photoUris',
  });
  const [error, setError] = useState('');
  const isPickingRef = useRef(false);

  function updatePaths(paths: string[]) {
    field.onChange(paths);
    screenReader.announce(t('report.photos.total', {count: paths.length}));
  }

  function showErrors(errors: PhotoError[]) {
    const messages = errors.map(code =>
      t(`report.photos.error.${code}`, PHOTO_LIMITS),
    );
    setError(messages.join('\n'));
    messages.forEach(message => screenReader.announce(message));
  }

  async function addPhotos(source: PhotoSource) {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const {paths, errors} = await pickAndStorePhotos(
      photos,
      source,
      field.value.length,
    ).finally(() => {
      isPickingRef.current = false;
    });
    if (paths.length > 0) {
      // `field.value` is stale if a photo was removed during the copy.
      updatePaths([...getValues('photoUris'), ...paths]);
    }
    showErrors(errors);
  }

  function removePhoto(path: string) {
    updatePaths(field.value.filter(otherPath => otherPath !== path));
    showErrors([]);
  }

  return {paths: field.value, error, addPhotos, removePhoto};
}
