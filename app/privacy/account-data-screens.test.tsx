import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { appLocked } from '@/store/app-lock/app-lock.slice';
import { readAppLock } from '@/store/app-lock/lock-storage';
import { exportAccount } from '@/store/privacy/account-data';
import { createStoreWithLock } from '@/testing/app-lock';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { FakeErrorResponse, type FakeHandlers } from '@/testing/fake-api';
import { buildSyncChanges } from '@/testing/fake-sync-server';
import { pressButton } from '@/testing/press-button';
import { TEST_USER_ID } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { DeleteAccountScreen } from './delete-account.screen';
import { ExportDataScreen } from './export-data.screen';
import { ImportDataScreen } from './import-data.screen';
import { PrivacyScreen } from './privacy.screen';

async function importFile(response: unknown, sizeBytes = 1000) {
  const context = await renderComponent(<ImportDataScreen />, {
    handlers: { 'POST /me/import': () => response },
  });
  const file = { name: 'my-data.json', sizeBytes, appendTo: jest.fn(), deleteCopy: jest.fn() };
  context.services.files.pickFile.mockResolvedValue(file);
  await pressButton('Choose file');
  return { ...context, file };
}

async function confirmDeletion(handlers: FakeHandlers) {
  const { services } = await createStoreWithLock();
  const context = await renderComponent(<DeleteAccountScreen />, { services, handlers, profile: null });
  await services.reminders.showNow({ id: '1', title: 'Fajr', body: '', target: 'prayerTimes' });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  return context;
}

it.each([PrivacyScreen, ExportDataScreen, ImportDataScreen, DeleteAccountScreen])(
  'names every control of %p',
  async (ScreenComponent) => {
    await renderComponent(<ScreenComponent />);

    expectAccessibleControls();
  },
);

it('shares no file when the export cannot be fetched', async () => {
  const { services } = await renderComponent(<ExportDataScreen />);

  await pressButton('Export file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Awwab/);
  expect(services.files.shareJson).not.toHaveBeenCalled();
});

it('opens no share sheet when the app locks during the download', async () => {
  const { store, api, services } = await createStoreWithLock();
  api.on('GET /sync/changes', () => buildSyncChanges());
  api.on('PUT /me/pin', () => ({ revision: 1 }));
  api.on('GET /me/export', () => store.dispatch(appLocked()));

  await expect(store.dispatch(exportAccount())).rejects.toThrow('app lock');

  expect(services.files.shareJson).not.toHaveBeenCalled();
});

it('lists only the collections that an import changed', async () => {
  await importFile({ checkIns: 214, plans: 0 });

  expect(await screen.findByText('214')).toBeOnTheScreen();
  expect(screen.queryByText('Plans')).toBeNull();
});

it('names the cause of a refused import, and deletes the temporary copy', async () => {
  const { file } = await importFile(new FakeErrorResponse(422, 'import_not_export'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t an Awwab export/);
  expect(file.deleteCopy).toHaveBeenCalled();
});

it('refuses an oversized file without uploading it', async () => {
  const { api } = await importFile({}, 200_000_000);

  expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 128 MB/);
  expect(api.requests).toEqual([]);
});

it.each([
  ['succeeds', null],
  ['had already succeeded', new FakeErrorResponse(401, 'account_deleted')],
])('erases records, reminders and the lock when the deletion %s', async (_name, response) => {
  const { services } = await confirmDeletion({ 'DELETE /me': () => response });

  await screen.findByText('Your account is deleted.');

  expect(await AsyncStorage.getAllKeys()).toEqual(['awwab.installed']);
  expect(services.reminders.displayed).toEqual([]);
  expect(await readAppLock(services.secureStorage, TEST_USER_ID)).toBeNull();
});

it('erases nothing when the deletion does not reach the server', async () => {
  const { store } = await confirmDeletion({});

  await screen.findByRole('alert');

  expect(store.getState().session.credentials?.userId).toBe(TEST_USER_ID);
});
