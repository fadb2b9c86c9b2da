import {mdiPencilOutline} from '@mdi/js';
import {atom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {draftsAtom, reportsAtom} from '@/atoms/reports';
import Banner from '@/components/Banner';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import type {FormSource} from '../formSource';

/** The id of the newest draft of a facility that is not on the map yet. */
const newFacilityDraftIdAtom = atom(get => {
  const reportIds = new Set(get(reportsAtom).map(({id}) => id));
  return get(draftsAtom).find(
    ({id, facilityId}) => facilityId === null && !reportIds.has(id),
  )?.id;
});

const BANNER_PROPS = {
  tone: 'caution',
  icon: mdiPencilOutline,
  className: 'mx-5 mb-2',
} as const;

/** Says that a draft was restored or, on a blank form, offers the newest one. */
export default function DraftBanner({
  source,
  hasChanges,
}: {
  source: FormSource;
  hasChanges: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const draftId = useAtomValue(newFacilityDraftIdAtom);

  if (source.draftValues) {
    return <Banner {...BANNER_PROPS} message={t('report.draft.restored')} />;
  }
  if (source.kind !== 'new' || hasChanges || !draftId) {
    return null;
  }
  return (
    <Banner
      {...BANNER_PROPS}
      message={t('report.draft.available')}
      action={{
        label: t('report.draft.resume'),
        onPress: () =>
          navigation.replace('Report', {kind: 'edit', reportId: draftId}),
      }}
    />
  );
}
