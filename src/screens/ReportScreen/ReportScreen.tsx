import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';
import ScreenFrame from '@/components/ScreenFrame';
import ConfirmSheet from '@/modals/ConfirmSheet';
import type {StackScreenProps} from '@/navigation/params';

import DiscardDraftButton from './components/DiscardDraftButton';
import FormScrollView from './components/FormScrollView';
import {useDraftAutosave} from './hooks/useDraftAutosave';
import {useFormSource} from './hooks/useFormSource';
import {useLeaveGuard} from './hooks/useLeaveGuard';
import {usePhotoCleanup} from './hooks/usePhotoCleanup';
import {useReportForm} from './hooks/useReportForm';
import {useSubmitReport} from './hooks/useSubmitReport';
import DetailsSection from './sections/DetailsSection';
import DraftBanner from './sections/DraftBanner';
import FacilitySection from './sections/FacilitySection';
import PositionSection from './sections/PositionSection';

export default function ReportScreen({route}: StackScreenProps<'Report'>) {
  const {t} = useTranslation();
  const source = useFormSource(route.params);
  const form = useReportForm(source);
  const draft = useDraftAutosave(form, source);
  const leaveGuard = useLeaveGuard(draft.hasWriteFailed, draft.storeDraft);
  const submitReport = useSubmitReport(form, source, leaveGuard.disable);
  usePhotoCleanup(form, source);

  return (
    <FormProvider {...form}>
      <ScreenFrame
        title={t(`report.title.${source.kind}`)}
        actions={
          draft.hasChanges ? (
            <DiscardDraftButton
              draftId={source.identity.id}
              onDiscarded={leaveGuard.disable}
            />
          ) : null
        }
        footer={<Button label={t('report.save')} onPress={submitReport} />}>
        <FormScrollView>
          <DraftBanner source={source} />
          <FacilitySection isProblem={source.identity.facilityId !== null} />
          <PositionSection />
          <DetailsSection />
        </FormScrollView>
      </ScreenFrame>
      <ConfirmSheet
        isDestructive
        isVisible={leaveGuard.isConfirming}
        title={t('report.draft.leaveTitle')}
        message={t('report.draft.leaveMessage')}
        confirmLabel={t('report.draft.leave')}
        onConfirm={leaveGuard.confirmLeave}
        onClose={leaveGuard.cancelLeave}
      />
    </FormProvider>
  );
}
