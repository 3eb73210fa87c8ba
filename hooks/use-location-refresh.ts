import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshStaleLocation } from '@/store/prayer/prayer-location';

import { useIsAppActive } from './use-is-app-active';
import { useAppDispatch } from './use-store';
import { useTimeZone } from './use-time-zone';
import { useToast } from './use-toast';

/** Runs in the foreground only, because the app has no background location permission. */
export function useLocationRefresh(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const timeZone = useTimeZone();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    dispatch(refreshStaleLocation()).then(
      (location) => location && showToast(t('prayer.travel.updated', { city: location.city })),
      () => showToast(t('common.saveError')),
    );
  }, [dispatch, isAppActive, showToast, t, timeZone]);
}
