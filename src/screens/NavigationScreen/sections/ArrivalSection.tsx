import {mdiFlagVariant, mdiParking} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {describeFinalGaps} from '@/trip/descriptions';
import {joinSentences} from '@/trip/phrases';
import {tripStateAtom} from '@/trip/tripState';

import HeaderCard from '../components/HeaderCard';

export default function ArrivalSection() {
  const {t} = useTranslation();
  const state = useAtomValue(tripStateAtom);

  return (
    <HeaderCard
      icon={state.route.endsAt === 'parking' ? mdiParking : mdiFlagVariant}
      headline={t('guidance.arrival.headline')}
      text={
        state.route.endsAt === 'parking'
          ? t('common.category.accessible_parking')
          : state.destination.name
      }
      detail={joinSentences(describeFinalGaps(state))}
    />
  );
}
