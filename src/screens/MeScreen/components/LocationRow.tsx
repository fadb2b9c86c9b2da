import {mdiCrosshairsGps} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {locationPermissionAtom} from '@/atoms/location';
import {useRequestLocation} from '@/hooks/useRequestLocation';
import {useServices} from '@/hooks/useServices';

import SettingRow from './SettingRow';

export default function LocationRow() {
  const {t} = useTranslation();
  const {location} = useServices();
  const permission = useAtomValue(locationPermissionAtom);
  const requestLocation = useRequestLocation();

  return (
    <SettingRow
      icon={mdiCrosshairsGps}
      label={t('me.location.label')}
      detail={permission ? t(`me.location.${permission}`) : undefined}
      onPress={() =>
        permission === 'granted' ? location.openSettings() : requestLocation()
      }
    />
  );
}
