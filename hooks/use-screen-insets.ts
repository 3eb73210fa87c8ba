import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the safe area insets that a screen must add; inside a tab, the tab bar covers the bottom one. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const isInTab = useContext(TabBarLayoutContext) !== undefined;
  return { top, bottom: isInTab ? 0 : bottom };
}
