import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {cn} from '@/utils/cn';

const LIST_NAMES = ['favorites', 'reports'] as const;
export type ListName = (typeof LIST_NAMES)[number];

interface ListTabsProps {
  selectedList: ListName;
  itemCounts: Record<ListName, number>;
  onSelect: (list: ListName) => void;
}

export default function ListTabs({
  selectedList,
  itemCounts,
  onSelect,
}: ListTabsProps) {
  const {t} = useTranslation();

  return (
    <View role="tablist" className="mb-2 flex-row border-b border-divider px-2">
      {LIST_NAMES.map(list => {
        const isSelected = list === selectedList;
        return (
          <Touchable
            key={list}
            role="tab"
            aria-selected={isSelected}
            className={cn(
              'flex-1 border-b-[3px] px-1 py-2',
              isSelected ? 'border-brand' : 'border-transparent',
            )}
            onPress={() => onSelect(list)}>
            <Text
              variant="label"
              color={isSelected ? 'brand' : 'content-muted'}
              className="text-center">
              {t(`saved.tab.${list}`, {itemCount: itemCounts[list]})}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
