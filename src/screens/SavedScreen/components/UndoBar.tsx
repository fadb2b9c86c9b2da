import {mdiClose} from '@mdi/js';
import {useFocusEffect} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type Text as NativeText, View} from 'react-native';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {useServices} from '@/hooks/useServices';

import {
  commitDeletionsAtom,
  latestDeletionAtom,
  undoLatestDeletionAtom,
} from '../atoms';

/**
 * Offers to undo deletions until it is closed or the screen is left. It has no
 * timeout, as reaching it can take long with a screen reader or a switch.
 */
export default function UndoBar() {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const latestDeletion = useAtomValue(latestDeletionAtom);
  const undoLatestDeletion = useSetAtom(undoLatestDeletionAtom);
  const commitDeletions = useSetAtom(commitDeletionsAtom);
  const messageRef = useRef<NativeText>(null);

  useFocusEffect(useCallback(() => () => commitDeletions(), [commitDeletions]));

  useEffect(() => {
    // The deleted row had the screen reader's focus.
    if (messageRef.current) {
      screenReader.moveFocus(messageRef.current);
    }
  }, [latestDeletion, screenReader]);

  if (!latestDeletion) {
    return null;
  }
  const {name} = latestDeletion;

  function handleUndo() {
    if (undoLatestDeletion()) {
      screenReader.announce(t('saved.restored', {name}));
    }
  }

  return (
    <View className="m-3 flex-row items-center rounded-control bg-content py-1 pl-4 pr-1">
      <Text
        ref={messageRef}
        color="surface"
        numberOfLines={3}
        className="flex-1 py-1">
        {t('saved.deleted', {name})}
      </Text>
      <Touchable className="rounded-control px-3" onPress={handleUndo}>
        <Text variant="label" color="brand-tint">
          {t('saved.undo')}
        </Text>
      </Touchable>
      <IconButton
        label={t('common.close')}
        icon={mdiClose}
        color="surface"
        onPress={commitDeletions}
      />
    </View>
  );
}
