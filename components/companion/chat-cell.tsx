import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList 2.0.2 throws if a layout event arrives after its row was removed, and a message over the daily
 * limit is removed within a frame or two. This cell drops such events.
 */
export function ChatCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return (): void => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
