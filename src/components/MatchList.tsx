import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {CatalogueItem, Match} from '@/models/distance';

import MatchRow from './MatchRow';

/** New results start at the nearest row, instead of following the old top row. */
const NO_SCROLL_ANCHORING = {disabled: true};

interface MatchListProps {
  matches: readonly Match[];
  /** The list scrolls to its top whenever this changes. */
  resetKey: string;
  header?: ReactElement;
  emptyState: ReactElement;
  onPress: (item: CatalogueItem) => void;
}

const getItemType = ({item}: Match) =>
  'category' in item ? 'facility' : 'place';

const getKey = (match: Match) => `${getItemType(match)}/${match.item.id}`;

function Separator() {
  return <View className="mx-5 h-px bg-divider" />;
}

export default function MatchList({
  matches,
  resetKey,
  header,
  emptyState,
  onPress,
}: MatchListProps) {
  const listRef = useRef<FlashListRef<Match>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [resetKey]);

  const renderItem = useCallback(
    ({item: match}: {item: Match}) => <MatchRow {...match} onPress={onPress} />,
    [onPress],
  );

  return (
    <FlashList
      ref={listRef}
      data={matches}
      renderItem={renderItem}
      keyExtractor={getKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
