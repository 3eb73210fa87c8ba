import { buildPage } from '@/testing/community-builders';
import { createTestStore } from '@/testing/create-test-store';

import { deliverNotifications } from './deliver-notifications';

const NOTIFICATION = { id: 'notification-1', title: 'Awwab', body: 'You received a kind word.' };

async function createStoreWithNotification() {
  const undelivered = [NOTIFICATION];
  const { store, services } = await createTestStore({
    handlers: {
      'GET /notifications': () => buildPage(undelivered),
      'DELETE /notifications/notification-1': () => void undelivered.pop(),
    },
  });
  return { store, reminders: services.reminders, undelivered };
}

it('shows a notification once when two deliveries overlap', async () => {
  const { store, reminders } = await createStoreWithNotification();
  const showNow = jest.spyOn(reminders, 'showNow');

  await Promise.all([store.dispatch(deliverNotifications()), store.dispatch(deliverNotifications())]);

  expect(showNow.mock.calls).toEqual([[{ ...NOTIFICATION, target: 'partner' }]]);
});

it('leaves a notification for another device when permission is denied', async () => {
  const { store, reminders, undelivered } = await createStoreWithNotification();
  reminders.permission = 'denied';

  await store.dispatch(deliverNotifications());

  expect(undelivered).toEqual([NOTIFICATION]);
});

it('keeps a notification that the system refused to show', async () => {
  const { store, reminders, undelivered } = await createStoreWithNotification();
  jest.spyOn(reminders, 'showNow').mockRejectedValue(new Error('Notifications are unavailable'));

  await store.dispatch(deliverNotifications());

  expect(undelivered).toEqual([NOTIFICATION]);
});
