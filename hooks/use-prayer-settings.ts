import { useTranslation } from 'react-i18next';

import type { PrayerLocation } from '@/domain/prayer-location';
import type { PrayerSettings, ReminderSetting } from '@/domain/prayer-settings';
import { enqueueWrite } from '@/store/outbox/enqueue-write';
import { saveLocation, selectPrayerSettings } from '@/store/prayer/prayer-location';
import type { Profile } from '@/store/records/record-types';
import type { AppThunk } from '@/store/store-types';

import { useAppDispatch, useAppSelector } from './use-store';
import { useToast } from './use-toast';

type CalculationChanges = Partial<Pick<Profile, 'calcMethod' | 'asrMethod' | 'prayerAdjustments'>>;

interface PrayerSettingsActions {
  changeLocation: (location: PrayerLocation) => Promise<void>;
  changeCalculation: (changes: CalculationChanges) => Promise<void>;
  changeReminder: (setting: ReminderSetting) => Promise<void>;
}

/** Null while the user has no location. */
export function usePrayerSettings(): PrayerSettings | null {
  return useAppSelector(selectPrayerSettings);
}

/** A failed save leaves the setting unchanged and shows a toast, which is also visible above a sheet. */
export function usePrayerSettingsActions(): PrayerSettingsActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const saveChange = (thunk: AppThunk<Promise<void>>): Promise<void> =>
    dispatch(thunk).catch(() => showToast(t('common.saveError')));

  return {
    changeLocation: (location) => saveChange(saveLocation(location)),
    changeCalculation: (changes) => saveChange(enqueueWrite({ type: 'updateProfile', changes })),
    changeReminder: ({ prayer, enabled, offsetMin }) =>
      saveChange(enqueueWrite({ type: 'putReminderSetting', setting: { prayer, enabled, offsetMin } })),
  };
}
