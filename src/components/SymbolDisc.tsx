import {View} from 'react-native';

import type {MapSymbol} from '@/constant/symbols';

import Icon from './Icon';

/** The icon of a category or place type on its colour, matching its map pin. */
export default function SymbolDisc({
  symbol,
  size = 44,
}: {
  symbol: MapSymbol;
  size?: number;
}) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: symbol.color}}>
      <Icon path={symbol.icon} size={Math.round(size * 0.58)} color="white" />
    </View>
  );
}
