import { i18n } from '@/constants/i18n';
import type { PlannedNotification } from '@/domain/notification-plan';
import { getOffsetDirection } from '@/domain/prayer-settings';
import type { LocalNotification, ScheduledNotification } from '@/services/reminders.service';

function buildContent(notification: PlannedNotification): Omit<LocalNotification, 'id'> {
  if (notification.kind !== 'prayer') {
    return {
      title: i18n.t(`prayer.notifications.${notification.kind}.title`),
      body: i18n.t(`prayer.notifications.${notification.kind}.body`),
      target: notification.kind === 'checkIn' ? 'checkIn' : 'home',
    };
  }

  const { offsetMin, isEstimated } = notification;
  const prayer = i18n.t(`prayer.names.${notification.prayer}`);
  return {
    title: isEstimated ? i18n.t('prayer.notifications.prayer.estimatedTitle', { prayer }) : prayer,
    body: i18n.t(`prayer.notifications.prayer.${getOffsetDirection(offsetMin)}`, {
      prayer,
      count: Math.abs(offsetMin),
    }),
    target: 'prayerTimes',
  };
}

export function toScheduledNotification(notification: PlannedNotification): ScheduledNotification {
  const { id, triggerAt, isLast } = notification;
  const { body, ...content } = buildContent(notification);
  return { ...content, id, triggerAt, body: isLast ? i18n.t('prayer.notifications.last', { body }) : body };
}
