import {mdiClose} from '@mdi/js';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type Text as NativeText, View} from 'react-native';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {useServices} from '@/hooks/useServices';

interface UndoBarProps {
  offer: {name: string};
  onUndo: () => void;
  onDismiss: () => void;
}

/** Takes the screen reader's focus, which the deleted row had. */
export default function UndoBar({offer, onUndo, onDismiss}: UndoBarProps) {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const messageRef = useRef<NativeText>(null);

  useEffect(() => {
    if (messageRef.current) {
      screenReader.moveFocus(messageRef.current);
    }
  }, [offer, screenReader]);

  return (
    <View className="m-3 flex-row items-center rounded-control bg-content py-1 pl-4 pr-1">
      <Text
        ref={messageRef}
        color="surface"
        numberOfLines={3}
        className="flex-1 py-1">
        {t('saved.deleted', {name: offer.name})}
      </Text>
      <Touchable className="rounded-control px-3" onPress={onUndo}>
        <Text variant="label" color="brand-tint">
          {t('saved.undo')}
        </Text>
      </Touchable>
      <IconButton
        label={t('common.close')}
        icon={mdiClose}
        color="surface"
        onPress={onDismiss}
      />
    </View>
  );
}
