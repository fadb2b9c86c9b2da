import {mdiHistory, mdiStarOffOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/hooks/useToast';
import ConfirmSheet from '@/modals/ConfirmSheet';

import SettingRow from './SettingRow';

const ICONS = {history: mdiHistory, favorites: mdiStarOffOutline};

interface ClearDataRowProps {
  kind: keyof typeof ICONS;
  itemCount: number;
  /** Returns whether the data was cleared. */
  onClear: () => boolean;
}

export default function ClearDataRow({
  kind,
  itemCount,
  onClear,
}: ClearDataRowProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    if (onClear()) {
      showToast(t(`me.clear.${kind}.done`));
    }
  }

  return (
    <>
      <SettingRow
        icon={ICONS[kind]}
        label={t(`me.clear.${kind}.label`)}
        detail={t(`me.clear.${kind}.total`, {count: itemCount})}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t(`me.clear.${kind}.title`)}
        message={t(`me.clear.${kind}.message`)}
        confirmLabel={t('me.clear.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
