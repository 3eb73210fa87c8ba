import {
  type NotificationStatus,
  notificationStatus,
  requestNotificationPermission,
  rescheduleNotifications,
} from '@/store/prayer/reschedule-notifications';

import { useDeviceValue } from './use-device-value';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

interface NotificationPermissionControls {
  status: NotificationStatus;
  /** Call it when the user turns a reminder on. Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Prompts, opens the relevant system settings or retries, according to `status`. */
  resolveStatus: () => Promise<unknown>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const [status] = useDeviceValue(notificationStatus);
  const requestPermission = (): Promise<boolean> => dispatch(requestNotificationPermission());

  function resolveStatus(): Promise<unknown> {
    if (status === 'requestable') return requestPermission();
    if (status === 'denied') return reminders.openNotificationSettings();
    if (status === 'inexact') return reminders.openExactAlarmSettings();
    return dispatch(rescheduleNotifications());
  }

  return { status, requestPermission, resolveStatus };
}
