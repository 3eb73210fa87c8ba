import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { setDeviceCalendar } from './set-device-calendar';

// The default of one second is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  setDeviceCalendar();
  await AsyncStorage.clear();
});
