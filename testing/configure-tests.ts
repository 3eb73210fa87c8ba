import AsyncStorage from '@react-native-async-storage/async-storage';

import { setDeviceCalendar } from './set-device-calendar';

beforeEach(async () => {
  setDeviceCalendar();
  await AsyncStorage.clear();
});
