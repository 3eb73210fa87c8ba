import { attachEmailThroughApi } from './support/accounts';
import { callApi } from './support/call-api';
import { expect, test } from './support/fixtures';
import { downloadFile } from './support/privacy';
import { createUser } from './support/users';

const REVEALING_WORD =
  /\b(porn|masturbat|fap|pmo|addict|habit|relaps|slip|urge|crav|tempt|lust|desire|sex|haram|zina|sin\b|sins\b|gaze|chast|purity|clean|sober|quit|recover|streak|sos|accountab|partner|trigger|repent|tawbah)/i;

test('no notification, email, launcher action or file name reveals the habit', async ({ page, device }) => {
  const options = { sex: 'woman', streakDays: 900, entitlement: 'active', whyText: 'To quit porn' } as const;
  const [user, partner] = [await createUser(options), await createUser(options)];
  await user.callApi('PATCH /me', { checkInReminderTime: '21:00', hardestHourReminderTime: '23:00' });
  await user.callApi('PUT /reminder-settings/fajr', { enabled: true, offsetMin: -10 });
  await user.callApi('PUT /reminder-settings/isha', { enabled: true, offsetMin: 10 });
  await user.callApi('POST /partnership');
  await partner.callApi('POST /partnership');
  for (const presetKey of ['begin_again', 'support_request']) {
    await partner.callApi('POST /partnership/encouragements', { presetKey });
  }
  const email = await attachEmailThroughApi(user);

  await device.openApp({ user, screen: 'ExportData' });
  const files = [await downloadFile(page, 'Export file')];
  await device.navigate('Certificate', { days: 7 });
  files.push(await downloadFile(page, 'Save image'), await downloadFile(page, 'Save PDF'));
  await page.waitForFunction(() => fakeReminders?.displayed?.length === 3 && fakeReminders.scheduled?.length);
  const notifications = await page.evaluate(() => [
    ...fakeReminders!.scheduled!,
    ...fakeReminders!.displayed!,
  ]);
  const mail = await callApi<{ items: { subject: string; body: string }[] }>(`GET /dev/mail?to=${email}`);

  const texts = [
    ...notifications.flatMap(({ title, body }) => [title, body]),
    ...mail.items.flatMap(({ subject, body }) => [subject, body]),
    ...files.map(({ name }) => name),
    await page.evaluate(() => JSON.stringify(devApp.services.quickActions)),
  ];
  expect(texts.filter((text) => REVEALING_WORD.test(text))).toEqual([]);
});
