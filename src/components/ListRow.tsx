import {View} from 'react-native';

import type {MapSymbol} from '@/constant/symbols';
import {useLanguage} from '@/hooks/useLanguage';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';
import {
  formatDistance,
  formatSpokenDistance,
  joinClauses,
  joinFacts,
} from '@/utils/format';

import SymbolDisc from './SymbolDisc';
import Text from './Text';
import Touchable, {type TouchableProps} from './Touchable';

/** Fits a distance such as "12.3 km" at the normal text size. */
const LEADING_COLUMN_WIDTH = 56;

interface ListRowProps extends TouchableProps {
  symbol: MapSymbol;
  title: string;
  facts?: string[];
  distanceM?: number;
  /** What a screen reader says in place of `children`. */
  clauses?: (string | false)[];
}

export type ItemRowProps = Pick<ListRowProps, 'distanceM' | 'className'>;

/** A place or a facility in a list. It reads as one sentence. */
export default function ListRow({
  symbol,
  title,
  facts = [],
  distanceM,
  clauses = [],
  className,
  children,
  ...props
}: ListRowProps) {
  const language = useLanguage();
  const {textScale} = useTheme();
  const hasDistance = distanceM !== undefined;
  const spokenDistance =
    hasDistance && formatSpokenDistance(distanceM, language);

  return (
    <Touchable
      aria-label={joinClauses(
        [title, spokenDistance, ...clauses, ...facts],
        language,
      )}
      className={cn(
        'flex-row items-start gap-2 bg-surface py-3.5 pl-3 pr-5',
        className,
      )}
      {...props}>
      <View
        className="items-center gap-1"
        style={{minWidth: LEADING_COLUMN_WIDTH * textScale}}>
        <SymbolDisc symbol={symbol} size={40} />
        {hasDistance ? (
          <Text variant="badge">{formatDistance(distanceM, language)}</Text>
        ) : null}
      </View>
      <View className="flex-1 gap-1">
        <Text variant="label">{title}</Text>
        {facts.length > 0 ? (
          <Text variant="caption" color="content-muted">
            {joinFacts(facts)}
          </Text>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
}
