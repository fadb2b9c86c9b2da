import {mdiPencilOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Banner from '@/components/Banner';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import type {FormSource} from '../formSource';

const BANNER_PROPS = {
  tone: 'caution',
  icon: mdiPencilOutline,
  className: 'mx-5 mb-2',
} as const;

/** Says that a draft was restored or, on a blank form, offers the newest one. */
export default function DraftBanner({source}: {source: FormSource}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const draftId = source.suggestedDraftId;

  if (source.draftValues) {
    return <Banner {...BANNER_PROPS} message={t('report.draft.restored')} />;
  }
  if (!draftId) {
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
