import {mdiTrashCanOutline} from '@mdi/js';
import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {commitDeletionAtom, deleteReportAtom} from '@/atoms/deletion';
import Button from '@/components/Button';
import {useToast} from '@/hooks/useToast';
import ConfirmSheet from '@/modals/ConfirmSheet';
import type {UserReport} from '@/models/report';
import {useStackNavigation} from '@/navigation/useStackNavigation';

export default function DeleteReportButton({report}: {report: UserReport}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const deleteReport = useSetAtom(deleteReportAtom);
  const commitDeletion = useSetAtom(commitDeletionAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    const deletion = deleteReport(report.id);
    if (!deletion) {
      return;
    }
    commitDeletion(deletion);
    showToast(t('report.own.deleted'));
    // A facility that the user added does not exist without its report.
    if (report.facilityId === null) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        variant="destructive"
        className="grow"
        icon={mdiTrashCanOutline}
        label={t('report.own.delete')}
        aria-label={t('report.own.deleteReport')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('report.own.deleteTitle')}
        message={t('report.own.deleteMessage')}
        confirmLabel={t('report.own.confirmDelete')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
