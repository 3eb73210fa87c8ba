import { requireOptionalNativeModule } from 'expo';

interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean;
  openSettings(): Promise<void>;
}

/** expo-notifications does not expose Android's exact alarm permission. Null on iOS. */
export const exactAlarms = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');
