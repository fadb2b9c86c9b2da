import type {LatLon} from '@evenway/contract';
import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useLanguage} from '@/hooks/useLanguage';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import {useServices} from '@/hooks/useServices';
import type {ReportFormValues} from '@/models/reportDraft';
import {formatDistance} from '@/utils/format';

import {isAccurateFix} from '../pinPosition';
import {useRecentFix} from './useRecentFix';

/** The form's position, and the ways to set it. */
export function usePinPosition() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {screenReader} = useServices();
  const pickPlace = usePlacePicker();
  const {trigger} = useFormContext<ReportFormValues>();
  const {field, fieldState} = useController<ReportFormValues, 'position'>({
    name: 'position',
  });
  // A tap or a drag does not change this, so the map stays under the finger.
  const [mapCentre, setMapCentre] = useState(field.value);
  const [notice, setNotice] = useState<string | null>(null);

  function movePin({lat, lon}: LatLon) {
    field.onChange({lat, lon});
    trigger('position');
    setNotice(null);
  }

  function movePinAndMap({lat, lon}: LatLon, name: string) {
    movePin({lat, lon});
    setMapCentre({lat, lon});
    screenReader.announce(t('report.position.moved', {name}));
  }

  const {isLocating, locateUser} = useRecentFix({
    onFix(fix) {
      movePinAndMap(fix, t('common.myLocation'));
      if (!isAccurateFix(fix)) {
        const distance = formatDistance(fix.accuracyM, language);
        setNotice(t('report.position.inaccurate', {distance}));
      }
    },
    onFailure: reason => setNotice(t(`report.position.${reason}`)),
  });

  async function choosePlace() {
    const place = await pickPlace({
      title: t('report.position.choosePlace'),
      allowsMyLocation: false,
    });
    if (place && place !== 'my_location') {
      movePinAndMap(place, place.name);
    }
  }

  return {
    position: field.value,
    fieldRef: field.ref,
    error: fieldState.error?.message,
    mapCentre,
    notice,
    isLocating,
    movePin,
    locateUser,
    choosePlace,
  };
}
