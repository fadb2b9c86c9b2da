import {useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {storedTripAtom} from '@/atoms/trip';
import Button from '@/components/Button';
import RouteRow from '@/components/routes/RouteRow';
import {MODE_ICONS} from '@/constant/symbols';
import {useLanguage} from '@/hooks/useLanguage';
import {isResumable} from '@/models/trip';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import {formatAge, joinFacts} from '@/utils/format';

import Sheet from './Sheet';

/** At launch, offers the trip that was in progress when the app was killed. */
export default function ResumeTripSheet() {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const store = useStore();
  const [trip] = useState(() => store.get(storedTripAtom));
  const [isVisible, setIsVisible] = useState(
    trip !== null && isResumable(trip),
  );

  useEffect(() => {
    if (trip && !isResumable(trip)) {
      store.set(storedTripAtom, null);
    }
  }, [trip, store]);

  if (!trip) {
    return null;
  }

  const closeSheet = () => setIsVisible(false);
  const resumeTrip = () => {
    closeSheet();
    navigation.navigate('Navigation', {trip});
  };
  const discardTrip = () => {
    closeSheet();
    store.set(storedTripAtom, null);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('guidance.resume.title')}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('guidance.resume.confirm')} onPress={resumeTrip} />
          <Button
            variant="neutral"
            label={t('guidance.resume.discard')}
            onPress={discardTrip}
          />
        </>
      }>
      <RouteRow
        icon={MODE_ICONS[trip.route.mode]}
        tone="brand"
        title={t('guidance.resume.destination', {name: trip.destination.name})}
        caption={joinFacts([
          t(`common.mode.${trip.route.mode}`),
          formatAge(Date.parse(trip.updatedAt), language),
        ])}
      />
    </Sheet>
  );
}
