import {useAtomValue} from 'jotai';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';

import {isHighContrastAtom} from '../atoms';

interface HeaderCardProps extends PropsWithChildren {
  icon: string;
  headline: ReactNode;
  text: string;
}

/** The large text at the top of the screen. `children` follow it, in the standard layout. */
export default function HeaderCard({
  icon,
  headline,
  text,
  children,
}: HeaderCardProps) {
  const isHighContrast = useAtomValue(isHighContrastAtom);

  if (isHighContrast) {
    return (
      <View accessible tabIndex={0} className="gap-1 bg-surface px-5 pb-4 pt-3">
        <View className="flex-row items-center gap-3">
          <Icon path={icon} size={64} color="brand" />
          <Text variant="display" color="brand" className="flex-1">
            {headline}
          </Text>
        </View>
        <Text role="heading" variant="display">
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View className="rounded-b-sheet bg-brand">
      <View
        accessible
        tabIndex={0}
        className="flex-row items-center gap-4 px-5 py-4">
        <Icon path={icon} size={56} color="on-brand" />
        <View className="flex-1">
          <Text variant="display" color="on-brand">
            {headline}
          </Text>
          <Text role="heading" variant="title" color="on-brand">
            {text}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
