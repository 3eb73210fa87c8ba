import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

export function NotificationsOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, resolveStatus } = useNotificationPermission();
  if (status !== 'denied' && status !== 'requestable') return null;

  return (
    <Notice
      tone="accent"
      icon="bell-off-outline"
      message={t('partner.notificationsOff')}
      action={{ label: t(`prayer.permission.${status}.action`), onPress: resolveStatus }}
    />
  );
}
