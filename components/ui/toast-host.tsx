import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles } from '@/hooks/use-theme';
import { ToastContext } from '@/hooks/use-toast';

import { AppText } from './app-text';

const TOAST_DURATION_MS = 4000;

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
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, { top: insets.top + sizes.button + space.md }]}
        >
          <AppText role="status" variant="label" color="background" isCentered>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
