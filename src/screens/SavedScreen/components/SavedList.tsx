import {FlatList, type FlatListProps, View} from 'react-native';

import {cn} from '@/utils/cn';

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

function Separator() {
  return <View className="mx-5 h-px bg-divider" />;
}

/** Not a FlashList, which would recycle a row together with its swipe state. */
export default function SavedList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerClassName={cn(
        !props.data?.length && 'grow justify-center',
      )}
      ItemSeparatorComponent={Separator}
      {...props}
    />
  );
}
