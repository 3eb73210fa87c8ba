import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

/** Says why reminders cannot arrive on time and offers the remedy. Renders nothing when they can. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, resolveStatus } = useNotificationPermission();
  if (status === 'ready') return null;

  return (
    <Notice
      tone="accent"
      icon={status === 'inexact' ? 'clock-alert-outline' : 'bell-off-outline'}
      title={t(`prayer.permission.${status}.title`)}
      message={t(`prayer.permission.${status}.message`)}
      action={{ label: t(`prayer.permission.${status}.action`), onPress: resolveStatus }}
    />
  );
}
