import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Not `presentation: 'modal'`: iOS draws that above the root view, which holds the app lock and the sheets. */
export const modalOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const satisfies NativeStackNavigationOptions;
