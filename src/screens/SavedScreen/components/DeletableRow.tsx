import {mdiTrashCanOutline} from '@mdi/js';
import {type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';

const SWIPE_THRESHOLD = 120;

interface DeletableRowProps {
  name: string;
  onOpen: () => void;
  onDelete: () => void;
  children: (rowProps: {onPress: () => void; className: string}) => ReactNode;
}

function SwipeBackground() {
  const {t} = useTranslation();

  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-negative-tint px-5">
      <Icon path={mdiTrashCanOutline} color="negative" />
      <Text variant="label" color="negative">
        {t('saved.delete')}
      </Text>
    </View>
  );
}

/** A swipe to the left deletes the row, and so does the button at its end. */
export default function DeletableRow({
  name,
  onOpen,
  onDelete,
  children,
}: DeletableRowProps) {
  const {t} = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  function handlePress() {
    if (!isSwipingRef.current) {
      onOpen();
    }
  }

  function handleSwipe() {
    isSwipingRef.current = false;
    onDelete();
    // The row remains if the deletion failed.
    swipeableRef.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={() => <SwipeBackground />}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableOpen={handleSwipe}>
      <View className="flex-row items-start bg-surface pr-2">
        <View className="flex-1">
          {children({onPress: handlePress, className: 'pr-0'})}
        </View>
        <IconButton
          label={t('saved.deleteItem', {name})}
          icon={mdiTrashCanOutline}
          color="content-muted"
          className="mt-2.5"
          onPress={onDelete}
        />
      </View>
    </Swipeable>
  );
}
