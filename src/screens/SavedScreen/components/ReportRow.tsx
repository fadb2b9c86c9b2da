import {useSetAtom} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {deleteReportAtom} from '@/atoms/deletion';
import Badge from '@/components/Badge';
import ListRow from '@/components/ListRow';
import ReportStateBadge from '@/components/reports/ReportStateBadge';
import {FACILITY_SYMBOLS, PLACE_SYMBOLS} from '@/constant/symbols';
import {useCity} from '@/hooks/useCity';
import {useLanguage} from '@/hooks/useLanguage';
import {applyReport} from '@/models/reportOverlay';
import {isOutsideCity} from '@/models/reportValidation';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import {formatDate} from '@/utils/format';

import {offerUndoAtom, type ReportEntry} from '../atoms';
import DeletableRow from './DeletableRow';

function ReportRow({report, hasUnsavedEdit}: ReportEntry) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const deleteReport = useSetAtom(deleteReportAtom);
  const offerUndo = useSetAtom(offerUndoAtom);
  const city = useCity().data;
  const isMisplaced = report.state !== 'draft' && isOutsideCity(report, city);
  const {category, name, status} =
    report.state === 'draft' ? report.values : report;
  const title = name.trim() || t('saved.reports.untitled');

  function openReport() {
    if (report.state === 'draft') {
      navigation.navigate('Report', {kind: 'edit', reportId: report.id});
    } else {
      navigation.navigate('FacilityDetail', {facility: applyReport(report)});
    }
  }

  return (
    <DeletableRow
      name={title}
      onOpen={openReport}
      onDelete={() => offerUndo(title, deleteReport(report.id))}>
      {rowProps => (
        <ListRow
          symbol={category ? FACILITY_SYMBOLS[category] : PLACE_SYMBOLS.other}
          title={title}
          facts={[
            ...(category ? [t(`common.category.${category}`)] : []),
            t(`common.status.${status}`),
            formatDate(report.updatedAt, language),
          ]}
          clauses={[
            t(`report.state.${report.state}`),
            isMisplaced && t('report.misplaced.title'),
            hasUnsavedEdit && t('saved.reports.unsavedChanges'),
          ]}
          {...rowProps}>
          <View className="flex-row flex-wrap gap-1.5">
            <ReportStateBadge state={report.state} />
            {isMisplaced ? (
              <Badge tone="negative" label={t('report.misplaced.title')} />
            ) : null}
            {hasUnsavedEdit ? (
              <Badge tone="caution" label={t('saved.reports.unsavedChanges')} />
            ) : null}
          </View>
        </ListRow>
      )}
    </DeletableRow>
  );
}

export default memo(ReportRow);
