import {mdiShareVariantOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {reportsAtom} from '@/atoms/reports';
import Button from '@/components/Button';
import Text from '@/components/Text';
import {useCity} from '@/hooks/useCity';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import {exportReports} from '@/models/reportExport';
import {isOutsideCity} from '@/models/reportValidation';

export default function ShareReportsCard() {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const showToast = useToast();
  const city = useCity().data;
  const reports = useAtomValue(reportsAtom).filter(
    report => !isOutsideCity(report, city),
  );
  if (!reports.some(({state}) => state === 'saved')) {
    return null;
  }

  async function shareReports() {
    try {
      await sharing.shareText({
        title: t('saved.reports.shareTitle'),
        message: exportReports(reports),
      });
    } catch {
      showToast(t('saved.reports.shareFailed'));
    }
  }

  return (
    <View className="mt-2 gap-3 border-t-8 border-surface-muted p-5">
      <Text variant="caption" color="content-muted">
        {t('saved.reports.shareHint')}
      </Text>
      <Button
        variant="secondary"
        icon={mdiShareVariantOutline}
        label={t('saved.reports.share')}
        onPress={shareReports}
      />
    </View>
  );
}
