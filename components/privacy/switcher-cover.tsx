import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useAppSelector } from '@/hooks/use-store';
import { selectHasAppLock } from '@/store/app-lock/app-lock.slice';
import { isSwitcherCoverEnabled } from '@/store/privacy/privacy-preferences';

/** With an app lock it is always drawn, or content would show for a frame before the lock screen. */
export function SwitcherCover(): ReactElement | null {
  const [isEnabled] = useDeviceValue(isSwitcherCoverEnabled);
  const hasAppLock = useAppSelector(selectHasAppLock);
  const isAppActive = useIsAppActive();
  if (isAppActive || !(isEnabled || hasAppLock)) return null;

  return (
    <GradientSurface testID="switcher-cover" gradient="night" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark size={120} />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
