import {FlatList, type FlatListProps} from 'react-native';

import RowSeparator from '@/components/RowSeparator';
import {cn} from '@/utils/cn';

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

/** Not a FlashList, which would recycle a row together with its swipe state. */
export default function SavedList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerClassName={cn(
        !props.data?.length && 'grow justify-center',
      )}
      ItemSeparatorComponent={RowSeparator}
      {...props}
    />
  );
}
