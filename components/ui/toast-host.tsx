import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles } from '@/hooks/use-theme';
import { ToastContext } from '@/hooks/use-toast';

import { AppText } from './app-text';

const TOAST_DURATION_MS = 4000;
/** Exceeds the height of the tab bar and of a pinned button. */
const BOTTOM_OFFSET = sizes.button + space.xl;

export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A new object for each call restarts the timer when a message repeats.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {toast && (
          <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
            <AppText role="status" variant="label" color="background" isCentered>
              {toast.message}
            </AppText>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
}));
