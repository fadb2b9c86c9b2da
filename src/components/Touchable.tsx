import {cssInterop} from 'nativewind';
import {type ReactNode, type RefObject, useRef} from 'react';
import {
  type AccessibilityProps,
  Platform,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {cn} from '@/utils/cn';
import {recordPressedControl} from '@/utils/lastPressedControl';
import {adaptRoleForVoiceOver} from '@/utils/voiceOverRoles';

const StyledRipple = cssInterop(TouchableRipple, {className: 'style'});

export interface TouchableProps extends AccessibilityProps {
  ref?: RefObject<View | null>;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a 48 px target with Paper's press feedback. */
export default function Touchable({
  ref: providedRef,
  onPress,
  className,
  children,
  ...props
}: TouchableProps) {
  const defaultRef = useRef<View>(null);
  const ref = providedRef ?? defaultRef;

  function handlePress() {
    recordPressedControl(ref);
    onPress();
  }

  return (
    <StyledRipple
      ref={ref}
      role="button"
      borderless
      className={cn(
        'min-h-12 min-w-12 justify-center',
        props.disabled && 'opacity-40',
        className,
      )}
      onPress={handlePress}
      {...(Platform.OS === 'ios' ? adaptRoleForVoiceOver(props) : props)}>
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </StyledRipple>
  );
}
