import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useRef,
} from 'react';
import {ScrollView, View} from 'react-native';

const SCROLL_MARGIN = 16;

/** Scrolls a descendant of `FormScrollView` to the top of the viewport. */
export const ScrollToViewContext = createContext<(view: View | null) => void>(
  () => {},
);

export default function FormScrollView({children}: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View | null) => {
    if (view && contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - SCROLL_MARGIN),
          animated: false,
        }),
      );
    }
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
