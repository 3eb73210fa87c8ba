import { NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarProps } from 'expo-status-bar';
import { type ReactElement, useContext } from 'react';

function FocusedStatusBar(props: StatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}

/** Routes stay mounted behind each other, so only the focused one sets the status bar. */
export function ScreenStatusBar({ isOnDark }: { isOnDark: boolean }): ReactElement {
  const isRoute = useContext(NavigationRouteContext) !== undefined;
  const style = isOnDark ? 'light' : 'dark';
  return isRoute ? <FocusedStatusBar style={style} /> : <StatusBar style={style} />;
}
