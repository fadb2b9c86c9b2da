import {
  mdiAccount,
  mdiAccountOutline,
  mdiCompass,
  mdiCompassOutline,
  mdiMap,
  mdiMapOutline,
  mdiStar,
  mdiStarOutline,
} from '@mdi/js';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';

import type {TabParams} from './params';

const TAB_ICONS: Record<
  keyof TabParams,
  {selected: string; unselected: string}
> = {
  Map: {selected: mdiMap, unselected: mdiMapOutline},
  Nearby: {selected: mdiCompass, unselected: mdiCompassOutline},
  Saved: {selected: mdiStar, unselected: mdiStarOutline},
  Me: {selected: mdiAccount, unselected: mdiAccountOutline},
};

/** Unlike the navigator's own bar, this one grows with the text size. */
export default function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'content-muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            className="min-h-14 flex-1 items-center pb-1 pt-2"
            onPress={() => navigation.navigate(name)}>
            <Icon
              path={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
              color={color}
            />
            <Text
              variant={isSelected ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {t(`common.tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
