import { Platform } from 'react-native';

import { prepareBrowser } from './prepare-browser';

// require() defers evaluation: Skia reads CanvasKit on import, and device modules need a phone.
if (Platform.OS === 'web') {
  void prepareBrowser().then(() => require('./browser-entry'));
} else {
  require('./phone-entry');
}
