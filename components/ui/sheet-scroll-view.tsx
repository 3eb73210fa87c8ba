import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, TextInput, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

/** A tall sheet shrinks above the keyboard without scrolling, so this keeps the focused input in view. */
export function SheetScrollView(contentProps: ViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const hiddenHeight = y + height + space.lg - layout.height;
      if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} {...contentProps} />
    </BottomSheetScrollView>
  );
}
