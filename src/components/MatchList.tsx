import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type ComponentProps,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';

import type {CatalogueItem, Match} from '@/models/distance';

import MatchRow from './MatchRow';
import RowSeparator from './RowSeparator';

/** New results start at the nearest row, instead of following the old top row. */
const NO_SCROLL_ANCHORING = {disabled: true};

/** About one row. Rows beyond the viewport render in one uninterruptible task. */
const DRAW_DISTANCE_PX = 120;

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

interface DeferredRowProps extends ComponentProps<typeof MatchRow> {
  /** The list that this row belongs to. */
  matches: readonly Match[];
}

/**
 * FlashList renders a screenful of cells in one task. Rows of new `matches`
 * follow in an interruptible render; a row recycled by scrolling updates at once.
 */
function DeferredRow(props: DeferredRowProps) {
  const deferredProps = useDeferredValue<DeferredRowProps | null>(props, null);
  if (!deferredProps) {
    return <View className="h-28" />;
  }
  const {matches, ...rowProps} =
    deferredProps.matches === props.matches ? props : deferredProps;
  return <MatchRow {...rowProps} />;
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

  // FlashList mutates its layout while rendering new data, so the data must not
  // change in a transition, which React may interrupt.
  const [committedMatches, setCommittedMatches] = useState(matches);
  useEffect(() => setCommittedMatches(matches), [matches]);

  const renderItem = useCallback(
    ({item: match}: {item: Match}) => (
      <DeferredRow {...match} matches={committedMatches} onPress={onPress} />
    ),
    [committedMatches, onPress],
  );

  return (
    <FlashList
      ref={listRef}
      data={committedMatches}
      drawDistance={DRAW_DISTANCE_PX}
      renderItem={renderItem}
      keyExtractor={getKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={matches.length === 0 ? emptyState : null}
    />
  );
}
