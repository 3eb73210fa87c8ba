import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacy(): ScreenPrivacy {
  return {
    setSwitcherProtection(isEnabled) {
      if (Platform.OS === 'android') {
        return isEnabled
          ? ScreenCapture.preventScreenCaptureAsync()
          : ScreenCapture.allowScreenCaptureAsync();
      }
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    },
  };
}
