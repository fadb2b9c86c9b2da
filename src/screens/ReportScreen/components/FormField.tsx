import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {Keyboard, type Text as NativeText, View} from 'react-native';

import Text from '@/components/Text';
import {useServices} from '@/hooks/useServices';

import FieldError from './FieldError';
import {ScrollToViewContext} from './FormScrollView';

interface FormFieldProps extends PropsWithChildren {
  /** The `ref` of a form controller, through which `setFocus` reaches the field. */
  ref?: Ref<{focus: () => void}>;
  label: string;
  hint?: string;
  error?: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  /** Focuses the input. Without it, the label takes the screen reader's focus. */
  focusInput?: () => void;
  isInputFocused?: boolean;
}

/** The error stands above the input, where the keyboard cannot cover it. */
export default function FormField({
  ref,
  label,
  hint,
  error,
  accessory,
  focusInput,
  isInputFocused = false,
  children,
}: FormFieldProps) {
  const {screenReader} = useServices();
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef<View>(null);
  const labelRef = useRef<NativeText>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      if (focusInput) {
        focusInput();
      } else if (labelRef.current) {
        screenReader.moveFocus(labelRef.current);
      }
      scrollToView(containerRef.current);
    },
  }));

  useEffect(() => {
    if (!isInputFocused) {
      return;
    }
    // The keyboard shrinks the viewport after the input has taken the focus.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(containerRef.current),
    );
    return () => subscription.remove();
  }, [isInputFocused, scrollToView]);

  return (
    <View ref={containerRef} collapsable={false} className="gap-2">
      <View>
        <View className="flex-row items-center gap-2">
          <Text ref={labelRef} variant="label" className="flex-1">
            {label}
          </Text>
          {accessory}
        </View>
        {hint ? (
          <Text variant="caption" color="content-muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <FieldError message={error} />
      {children}
    </View>
  );
}
