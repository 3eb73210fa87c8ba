import { generatedApi } from '@/api/endpoints.generated';
import { selectSignedInUserId } from '@/store/session/session.selectors';
import type { AppThunk } from '@/store/store-types';
import { createTaskQueue } from '@/store/task-queue';

import { callEndpoint } from '../call-endpoint';

// A return to the foreground also reconnects the socket, and both would show the same notifications.
const deliveryQueue = createTaskQueue();

/** Shows the server's undelivered notifications. Never rejects: the next call retries any that failed. */
export function deliverNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { reminders }) =>
    deliveryQueue(async () => {
      const userId = selectSignedInUserId(getState());
      if (userId === null || (await reminders.getPermission()) !== 'granted') return;

      const { listNotifications, acknowledgeNotification } = generatedApi.endpoints;
      const page = await dispatch(listNotifications.initiate({}, { forceRefetch: true, subscribe: false }));
      if (!page.isSuccess || selectSignedInUserId(getState()) !== userId) return;

      for (const { id, title, body } of [...page.data.items].reverse()) {
        await reminders.showNow({ id, title, body, target: 'partner' });
        await dispatch(callEndpoint(acknowledgeNotification, { notificationId: id }));
      }
    }).catch(() => undefined);
}
