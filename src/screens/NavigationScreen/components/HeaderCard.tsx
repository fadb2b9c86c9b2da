import {useAtomValue} from 'jotai';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {getTextStyle} from '@/constant/theme';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {cn} from '@/utils/cn';

import {isHighContrastAtom} from '../atoms';

interface HeaderCardProps extends PropsWithChildren {
  icon: string;
  secondaryIcon?: string;
  headline: ReactNode;
  text: string;
  detail?: string;
}

function HighContrastCard({
  icon,
  secondaryIcon,
  headline,
  text,
  detail,
}: HeaderCardProps) {
  const isCompact = useIsCompactHeight();
  // Already twice the body size, this text would not fit a short screen if scaled.
  const displayStyle = isCompact ? getTextStyle('display') : undefined;

  return (
    <View
      accessible
      tabIndex={0}
      className={cn('gap-1 bg-surface px-5', isCompact ? 'py-2' : 'pb-4 pt-3')}>
      <View className="flex-row items-center gap-3">
        <Icon path={icon} size={isCompact ? 44 : 56} color="brand" />
        <Text
          variant="display"
          color="brand"
          className="flex-1"
          style={displayStyle}>
          {headline}
        </Text>
        {secondaryIcon ? <Icon path={secondaryIcon} size={44} /> : null}
      </View>
      <Text role="heading" variant="display" style={displayStyle}>
        {text}
      </Text>
      {detail ? (
        <Text variant={isCompact ? 'heading' : 'title'} color="brand">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function StandardCard({
  icon,
  secondaryIcon,
  headline,
  text,
  detail,
  children,
}: HeaderCardProps) {
  const isCompact = useIsCompactHeight();

  return (
    <View className="rounded-b-sheet bg-brand">
      <View
        accessible
        tabIndex={0}
        className={cn(
          'flex-row',
          isCompact ? 'gap-3 px-4 py-3' : 'gap-4 px-5 py-4',
        )}>
        <Icon path={icon} size={isCompact ? 44 : 56} color="on-brand" />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text
              variant={isCompact ? 'title' : 'display'}
              color="on-brand"
              className="flex-1">
              {headline}
            </Text>
            {secondaryIcon ? (
              <Icon path={secondaryIcon} size={32} color="on-brand" />
            ) : null}
          </View>
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            color="on-brand">
            {text}
          </Text>
          {detail ? (
            <Text color="on-brand" className="pt-1">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {isCompact ? null : children}
    </View>
  );
}

/** The large text at the top of the screen. `children` show only where there is room. */
export default function HeaderCard(props: HeaderCardProps) {
  return useAtomValue(isHighContrastAtom) ? (
    <HighContrastCard {...props} />
  ) : (
    <StandardCard {...props} />
  );
}
