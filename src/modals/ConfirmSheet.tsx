import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';
import Text from '@/components/Text';

import Sheet, {type SheetProps} from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export default function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <Text color="content-muted" className="px-5">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
