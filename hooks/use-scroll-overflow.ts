import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface ScrollOverflow {
  isScrolled: boolean;
  hasOverflow: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether a scroll view clips more than its padding. `scrollViewKey` is the view's React key. */
export function useScrollOverflow(scrollViewKey: string | number | undefined): ScrollOverflow {
  const [previousKey, setPreviousKey] = useState(scrollViewKey);
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  // A remounted scroll view starts at offset 0 and emits no scroll event.
  if (scrollViewKey !== previousKey) {
    setPreviousKey(scrollViewKey);
    setIsScrolled(false);
  }

  return {
    isScrolled,
    hasOverflow: contentHeight > viewportHeight + space.lg,
    scrollViewProps: {
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > space.sm),
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
