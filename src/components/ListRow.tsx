import {View} from 'react-native';

import type {MapSymbol} from '@/constant/symbols';
import {useLanguage} from '@/hooks/useLanguage';
import {
  formatDistance,
  formatSpokenDistance,
  joinClauses,
  joinFacts,
} from '@/utils/format';

import SymbolDisc from './SymbolDisc';
import Text from './Text';
import Touchable, {type TouchableProps} from './Touchable';

interface ListRowProps extends TouchableProps {
  symbol: MapSymbol;
  title: string;
  facts?: string[];
  distanceM?: number;
  /** What a screen reader says in place of `children`. */
  clauses?: (string | false)[];
}

export type ItemRowProps = Pick<
  ListRowProps,
  'distanceM' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** A place or a facility in a list. It reads as one sentence. */
export default function ListRow({
  symbol,
  title,
  facts = [],
  distanceM,
  clauses = [],
  children,
  ...props
}: ListRowProps) {
  const language = useLanguage();
  const hasDistance = distanceM !== undefined;
  const spokenDistance =
    hasDistance && formatSpokenDistance(distanceM, language);

  return (
    <Touchable
      aria-label={joinClauses(
        [title, spokenDistance, ...clauses, ...facts],
        language,
      )}
      className="flex-row items-start gap-3 bg-surface px-5 py-3.5"
      {...props}>
      <SymbolDisc symbol={symbol} size={40} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-3">
          <Text variant="label" className="flex-1">
            {title}
          </Text>
          {hasDistance ? (
            <Text variant="label" color="brand">
              {formatDistance(distanceM, language)}
            </Text>
          ) : null}
        </View>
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
