import {mdiMapMarkerPlusOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import {reportEntriesAtom} from '../atoms';
import ReportRow from '../components/ReportRow';
import SavedList from '../components/SavedList';
import ShareReportsCard from '../components/ShareReportsCard';
import UnreadableReportsBanner from '../components/UnreadableReportsBanner';

export default function ReportList() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const entries = useAtomValue(reportEntriesAtom);

  return (
    <SavedList
      data={entries}
      keyExtractor={({report}) => report.id}
      renderItem={({item}) => <ReportRow {...item} />}
      ListEmptyComponent={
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
      }
      ListHeaderComponent={UnreadableReportsBanner}
      ListFooterComponent={ShareReportsCard}
    />
  );
}
