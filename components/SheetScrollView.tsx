import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, TextInput, View, type LayoutChangeEvent } from 'react-native';

/** Room between the focused field and the keyboard for the field's error or the next control. */
const KEYBOARD_CLEARANCE = 72;

/** A sheet shrinks above the keyboard; this scrolls its focused field back into view. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + KEYBOARD_CLEARANCE - viewportHeight.current;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: Math.min(offset, top) });
      });
    });
    return () => subscription.remove();
  }, []);

  function storeViewportHeight({ nativeEvent }: LayoutChangeEvent) {
    viewportHeight.current = nativeEvent.layout.height;
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={storeViewportHeight}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
