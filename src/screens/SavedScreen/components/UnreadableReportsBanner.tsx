import {mdiAlertOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {hasUnreadableReportsAtom} from '@/atoms/reports';
import Banner from '@/components/Banner';

export default function UnreadableReportsBanner() {
  const {t} = useTranslation();
  const hasUnreadableReports = useAtomValue(hasUnreadableReportsAtom);

  return hasUnreadableReports ? (
    <Banner
      tone="caution"
      icon={mdiAlertOutline}
      message={t('saved.reports.unreadable')}
      detail={t('saved.reports.unreadableDetail')}
      isAnnounced={false}
      className="mx-5 my-1"
    />
  ) : null;
}
