import {mdiMapMarkerPlusOutline} from '@mdi/js';
import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import {reportEntriesAtom} from '../atoms';
import ReportRow from '../components/ReportRow';
import ShareReportsCard from '../components/ShareReportsCard';
import UnreadableReportsBanner from '../components/UnreadableReportsBanner';

export default function ReportList() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const entries = useAtomValue(reportEntriesAtom);

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow justify-center">
        <UnreadableReportsBanner />
        <EmptyState
          icon={mdiMapMarkerPlusOutline}
          title={t('saved.reports.emptyTitle')}
          message={t('saved.reports.emptyMessage')}>
          <Button
            variant="secondary"
            label={t('saved.reports.start')}
            onPress={() => navigation.navigate('Report', {kind: 'new'})}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={({report}) => report.id}
      // A report added at the top must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => <ReportRow {...item} />}
      ListHeaderComponent={UnreadableReportsBanner}
      ListFooterComponent={ShareReportsCard}
    />
  );
}
