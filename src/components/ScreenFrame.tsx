import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {cn} from '@/utils/cn';

import BackButton from './BackButton';
import Text from './Text';

interface ScreenFrameProps extends PropsWithChildren {
  /** Without a title there is no header. */
  title?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export default function ScreenFrame({
  title,
  actions,
  footer,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-surface"
      style={{
        paddingTop: insets.top,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}>
      {/* Android draws edge to edge, so it does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {title ? (
          <View
            className={cn(
              'min-h-14 flex-row items-center gap-1 py-1 pr-2',
              isTab ? 'pl-5 pt-3' : 'pl-2',
            )}>
            {isTab ? null : <BackButton />}
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              className="flex-1">
              {title}
            </Text>
            {actions}
          </View>
        ) : null}
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="gap-2 border-t border-divider px-5 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
