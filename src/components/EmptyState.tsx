import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import Icon from './Icon';
import Text from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: string;
  title?: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export default function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-8 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-brand-tint">
        <Icon path={icon} size={40} color="brand" />
      </View>
      {title ? (
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      ) : null}
      <Text color="content-muted" className="text-center">
        {message}
      </Text>
      {children ? (
        <View className="mt-3 gap-2 self-stretch">{children}</View>
      ) : null}
    </View>
  );
}
