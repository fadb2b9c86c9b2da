import {mdiMapMarkerAlertOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Banner from '@/components/Banner';
import {useCity} from '@/hooks/useCity';
import type {UserReport} from '@/models/report';
import {isOutsideCity} from '@/models/reportValidation';

/** A report saved before the first connection is checked once the city has loaded. */
export default function MisplacedReportBanner({report}: {report: UserReport}) {
  const {t} = useTranslation();
  const city = useCity().data;

  return isOutsideCity(report, city) ? (
    <Banner
      tone="negative"
      icon={mdiMapMarkerAlertOutline}
      message={t('report.misplaced.title')}
      detail={t('report.misplaced.detail')}
    />
  ) : null;
}
