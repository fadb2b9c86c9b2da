import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {cn} from '@/utils/cn';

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
  // On a short screen, a full-size illustration would push the buttons out of view.
  const isCompact = useIsCompactHeight();

  return (
    <View
      className={cn('items-center gap-2', isCompact ? 'p-5' : 'px-8 py-10')}>
      <View
        className={cn(
          'rounded-full bg-brand-tint',
          isCompact ? 'p-3' : 'mb-2 p-5',
        )}>
        <Icon path={icon} size={isCompact ? 24 : 40} color="brand" />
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
