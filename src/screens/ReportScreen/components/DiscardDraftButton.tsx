import {mdiTrashCanOutline} from '@mdi/js';
import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {removeDraftsAtom} from '@/atoms/reports';
import IconButton from '@/components/IconButton';
import ConfirmSheet from '@/modals/ConfirmSheet';
import {useStackNavigation} from '@/navigation/useStackNavigation';

interface DiscardDraftButtonProps {
  draftId: string;
  /** Runs before the form is left. */
  onDiscarded: () => void;
}

export default function DiscardDraftButton({
  draftId,
  onDiscarded,
}: DiscardDraftButtonProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const removeDrafts = useSetAtom(removeDraftsAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    setIsConfirming(false);
    if (removeDrafts([draftId])) {
      onDiscarded();
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        label={t('report.draft.discardDraft')}
        icon={mdiTrashCanOutline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('report.draft.discardTitle')}
        message={t('report.draft.discardMessage')}
        confirmLabel={t('report.draft.discard')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
