import type {Facility} from '@evenway/contract';
import {mdiMessageAlertOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';
import {useFacilityReport} from '@/hooks/useFacilityReport';
import {useStackNavigation} from '@/navigation/useStackNavigation';

/** Hidden once the facility has a report, whose own section offers to edit it. */
export default function ReportProblemButton({facility}: {facility: Facility}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  if (useFacilityReport(facility.id)) {
    return null;
  }

  return (
    <Button
      variant="neutral"
      className="mx-5 my-2 min-h-12"
      icon={mdiMessageAlertOutline}
      label={t('detail.reportProblem')}
      onPress={() => navigation.navigate('Report', {kind: 'problem', facility})}
    />
  );
}
