import {mdiEyeOffOutline, mdiEyeOutline, mdiPencilOutline} from '@mdi/js';
import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {saveReportAtom} from '@/atoms/reports';
import Button from '@/components/Button';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {useFacilityReport} from '@/hooks/useFacilityReport';
import {useToast} from '@/hooks/useToast';
import type {UserReport} from '@/models/report';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import DeleteReportButton from './DeleteReportButton';
import MisplacedReportBanner from './MisplacedReportBanner';
import PrivacyNote from './PrivacyNote';
import ReportStateBadge from './ReportStateBadge';

const STATE_TRANSITIONS = {
  saved: {action: 'withdraw', nextState: 'withdrawn', icon: mdiEyeOffOutline},
  withdrawn: {action: 'restore', nextState: 'saved', icon: mdiEyeOutline},
} as const;

function ChangeStateButton({report}: {report: UserReport}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const saveReport = useSetAtom(saveReportAtom);
  const {action, nextState, icon} = STATE_TRANSITIONS[report.state];

  function changeState() {
    if (saveReport({...report, state: nextState})) {
      showToast(t(`report.own.${action}.done`));
    }
  }

  return (
    <Button
      variant="neutral"
      className="grow"
      icon={icon}
      label={t(`report.own.${action}.label`)}
      aria-label={t(`report.own.${action}.fullLabel`)}
      onPress={changeState}
    />
  );
}

/** The user's report of a facility, with its actions. Empty without a report. */
export default function OwnReportSection({facilityId}: {facilityId: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const report = useFacilityReport(facilityId);
  if (!report) {
    return null;
  }

  return (
    <Section title={t('report.own.title')}>
      <View className="gap-3 px-5 pb-2">
        <View className="flex-row flex-wrap items-center gap-2">
          <ReportStateBadge state={report.state} />
          <Text variant="caption" color="content-muted" className="shrink">
            {t(`report.own.effect.${report.state}`)}
          </Text>
        </View>
        <MisplacedReportBanner report={report} />
        {report.note ? (
          <View className="rounded-control bg-surface-muted px-4 py-3">
            <Text>{report.note}</Text>
          </View>
        ) : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="w-full"
            icon={mdiPencilOutline}
            label={t('report.title.edit')}
            onPress={() =>
              navigation.navigate('Report', {kind: 'edit', reportId: report.id})
            }
          />
          <ChangeStateButton report={report} />
          <DeleteReportButton report={report} />
        </View>
        <PrivacyNote />
      </View>
    </Section>
  );
}
