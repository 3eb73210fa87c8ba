import type { TFunction } from 'i18next';

import { getOffsetDirection, type PrayerSettings, type ReminderSetting } from '@/domain/prayer-settings';

export function describeReminder({ enabled, offsetMin }: ReminderSetting, t: TFunction): string {
  if (!enabled) return t('prayer.reminder.off');
  return t(`prayer.reminder.${getOffsetDirection(offsetMin)}`, { count: Math.abs(offsetMin) });
}

export function describeMethod({ calcMethod, asrMethod }: PrayerSettings, t: TFunction): string {
  return t('prayer.methodSummary', {
    method: t(`prayer.methods.${calcMethod}.name`),
    asr: t(`prayer.asr.${asrMethod}`),
  });
}
