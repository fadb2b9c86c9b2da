import {mdiClose} from '@mdi/js';
import {type PropsWithChildren, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, type Text as NativeText, View} from 'react-native';
import Animated, {SlideInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import ThemeScope from '@/components/ThemeScope';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import {getLastPressedControl} from '@/utils/lastPressedControl';

/** Reanimated skips this when the user prefers reduced motion. */
const ENTERING_ANIMATION = SlideInDown.duration(200);

/** The modal's window must be gone before anything behind it can take the focus. */
const FOCUS_RETURN_DELAY_MS = 100;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Buttons pinned below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * A modal bottom sheet. It takes the focus, hides what is behind it from
 * screen readers, and returns the focus to the control that opened it.
 */
export default function Sheet({
  isVisible,
  title,
  footer,
  onClose,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const insets = useSafeAreaInsets();
  const theme = useTheme();
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const openerRef = getLastPressedControl();
    return () => {
      setTimeout(
        () => openerRef.current && screenReader.moveFocus(openerRef.current),
        FOCUS_RETURN_DELAY_MS,
      );
    };
  }, [isVisible, screenReader]);

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() =>
        titleRef.current && screenReader.moveFocus(titleRef.current)
      }
      onRequestClose={onClose}>
      <ThemeScope name={theme.name}>
        <View
          className="flex-1 justify-end bg-scrim"
          onAccessibilityEscape={onClose}>
          <View
            className="grow"
            style={{minHeight: insets.top + 48}}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View entering={ENTERING_ANIMATION} style={{flexShrink: 1}}>
            <View
              className="shrink rounded-t-sheet border-t border-divider bg-surface"
              style={{paddingBottom: insets.bottom + 12}}>
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
                <Text
                  ref={titleRef}
                  role="heading"
                  variant={theme.name === 'highContrast' ? 'title' : 'heading'}
                  className="flex-1">
                  {title}
                </Text>
                <IconButton
                  label={t('common.close')}
                  icon={mdiClose}
                  onPress={onClose}
                />
              </View>
              <ScrollView className="grow-0">{children}</ScrollView>
              {footer ? (
                <View className="gap-2 px-5 pb-2 pt-4">{footer}</View>
              ) : null}
            </View>
          </Animated.View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
