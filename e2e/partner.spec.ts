import { randomUUID } from 'node:crypto';

import { PARTNER_SCREEN } from '@/e2e/support/community';
import { expect, test } from '@/e2e/support/fixtures';
import { pressButton } from '@/e2e/support/press-button';
import { openSosStep } from '@/e2e/support/sos';
import { createUser, type TestUser, type UserOptions } from '@/e2e/support/users';

const members: TestUser[] = [];

// The server has one matching pool, so each test empties it.
test.afterEach(async () => {
  for (const member of members.splice(0)) await member.callApi('DELETE /partnership');
});

async function createMember(options?: UserOptions) {
  const member = await createUser({ entitlement: 'active', ...options });
  members.push(member);
  return member;
}

async function createWaitingMember(options?: UserOptions) {
  const member = await createMember(options);
  await member.callApi('POST /partnership');
  return member;
}

test('a woman stays pending while only men wait, and is matched when a woman asks', async ({
  page,
  device,
}) => {
  const man = await createWaitingMember({ sex: 'man' });
  await device.openApp({ user: await createMember({ sex: 'woman' }), screen: 'Community' });

  await page.getByRole('tab', { name: 'Partner' }).click();
  await pressButton(page, 'Find a partner');
  await expect(page.getByRole('heading', { name: 'Looking for a sister' })).toBeVisible();
  expect(await man.callApi('GET /partnership')).toMatchObject({ status: 'pending' });

  await createWaitingMember({ sex: 'woman' });
  await expect(page.getByText('Your sister’s streak')).toBeVisible();
});

test('a partner sees mood, urge and prayers, and no payload carries private data', async ({
  page,
  device,
}) => {
  const partner = await createWaitingMember({
    alias: 'SentinelAlias',
    whyText: 'sentinel why',
    streakDays: 3,
  });
  const payloads: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => payloads.push(String(payload))),
  );
  await page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'xhr') return route.continue();
    const response = await route.fetch();
    payloads.push(await response.text());
    return route.fulfill({ response });
  });
  await device.openApp({ user: await createWaitingMember(), ...PARTNER_SCREEN });
  await expect(page.getByText('No check-ins yet')).toBeVisible();

  const now = new Date().toISOString();
  await partner.callApi(`PUT /relapses/${randomUUID()}`, { occurredAt: now, note: 'sentinel note' });
  await partner.callApi(`PUT /check-ins/${now.slice(0, 10)}`, {
    id: randomUUID(),
    tz: 'UTC',
    mood: 2,
    urge: 7,
    prayersKept: 4,
    triggers: ['sentinel trigger'],
    journal: 'sentinel journal',
    updatedAt: now,
  });

  await expect(page.getByRole('img', { name: 'mood 2 of 5, urge 7 of 10, prayers 4 of 5' })).toBeVisible();
  const traffic = payloads.join('\n');
  expect(traffic).toContain('partner:update');
  expect(traffic).toMatch(/"prayersKept": ?4/);
  expect(traffic).not.toMatch(/sentinel/i);
  expect(traffic).not.toContain(partner.userId);
  await page.unrouteAll({ behavior: 'wait' });
});

test('SOS sends a support request that the partner receives with neutral text', async ({
  page,
  device,
  secondDevice,
}) => {
  await secondDevice.openApp({ user: await createMember(), ...PARTNER_SCREEN });
  await pressButton(secondDevice.page, 'Find a partner');
  await expect(secondDevice.page.getByText('Looking for a brother')).toBeVisible();
  await device.openApp({ user: await createWaitingMember() });

  await openSosStep(page, 'Reconnect');
  await pressButton(page, /^Message your partner/);

  await expect(page.getByText('Sent to your partner')).toBeVisible();
  await expect(secondDevice.page.getByText('Your partner asked for support')).toBeVisible();
  await expect
    .poll(() => secondDevice.page.evaluate(() => globalThis.fakeReminders?.displayed?.at(-1)?.body))
    .toBe('Someone is asking for your dua.');
});

test('ending a partnership ends access at once, and the former partner can be reported', async ({
  page,
  device,
}) => {
  const partner = await createWaitingMember();
  await device.openApp({ user: await createWaitingMember(), ...PARTNER_SCREEN });
  await expect(page.getByText('Your brother’s streak')).toBeVisible();

  await partner.callApi('DELETE /partnership');
  await expect(page.getByText('Your brother’s streak')).toBeHidden();

  await pressButton(page, /Report this partner$/);
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('Reported', { exact: true })).toBeVisible();
});

test('a free member who asks for a partner sees the paywall', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), ...PARTNER_SCREEN });

  await pressButton(page, 'Find a partner with Premium');

  await expect(page.getByRole('heading', { name: 'Awwab Premium' })).toBeVisible();
});

test('a member is told that the partnership has ended when the partner deletes their account', async ({
  page,
  device,
}) => {
  const partner = await createUser({ entitlement: 'active' });
  await partner.callApi('POST /partnership');
  await device.openApp({ user: await createWaitingMember(), ...PARTNER_SCREEN });
  await expect(page.getByText('Your brother’s streak')).toBeVisible();

  await partner.callApi('DELETE /me');

  await expect(page.getByText('Your last partnership has ended')).toBeVisible();
});
