import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { ConcealmentContext } from '@/hooks/use-is-concealed';
import { useRetryDelayCountdown } from '@/hooks/use-retry-delay-countdown';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsLocked } from '@/store/app-lock/app-lock.slice';

import { LockScreen } from './lock-screen';

/** Mounts `children` after the first unlock. A later lock only conceals them, so that their state survives. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useRetryDelayCountdown();

  return (
    <>
      <Column
        id="lockable-content"
        flex={1}
        collapsable={false}
        aria-hidden={isLocked}
        style={isLocked && styles.concealed}
      >
        <ConcealmentContext value={isLocked}>{hasBeenUnlocked && children}</ConcealmentContext>
      </Column>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, which discards the layout that sheets and lists depend on.
  concealed: { opacity: 0, pointerEvents: 'none' },
});
