import type { ReactElement, ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { space } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { createStyles } from '@/hooks/use-theme';

import { PinnedView } from './pinned-view';

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const isOverContent = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <PinnedView
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.footer, isOverContent && styles.opaque, { paddingBottom: bottom + space.md }]}
    >
      {children}
    </PinnedView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
  opaque: { backgroundColor: colors.background },
}));
