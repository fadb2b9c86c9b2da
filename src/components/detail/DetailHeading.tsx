import {getDistanceM} from '@evenway/contract';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import SymbolDisc from '@/components/SymbolDisc';
import Text from '@/components/Text';
import type {MapSymbol} from '@/constant/symbols';
import {useAnchor, useDefaultAnchor} from '@/hooks/useAnchor';
import {useLanguage} from '@/hooks/useLanguage';
import {describeAnchor} from '@/models/anchor';
import type {CatalogueItem} from '@/models/distance';
import {formatDistance, joinFacts} from '@/utils/format';

interface DetailHeadingProps extends PropsWithChildren {
  item: CatalogueItem;
  symbol: MapSymbol;
  kindLabel: string;
}

/** `children` are the badges above the name. */
export default function DetailHeading({
  item,
  symbol,
  kindLabel,
  children,
}: DetailHeadingProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const mapAnchor = useAnchor();
  const defaultAnchor = useDefaultAnchor();
  const anchor = mapAnchor?.id === item.id ? defaultAnchor : mapAnchor;
  const distance =
    anchor &&
    t('detail.distanceFrom', {
      distance: formatDistance(getDistanceM(anchor, item), language),
      anchor: describeAnchor(anchor, language),
    });

  return (
    <View className="gap-2 px-5 pb-5 pt-3">
      {children}
      <Text role="heading" variant="title">
        {item.name}
      </Text>
      <View className="flex-row items-start gap-2">
        <SymbolDisc symbol={symbol} size={24} />
        <Text color="content-muted" className="flex-1">
          {joinFacts([kindLabel, distance])}
        </Text>
      </View>
    </View>
  );
}
