import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';
import fc from 'fast-check';

import type { Write } from '@/store/outbox/operation';
import type { Partition } from '@/store/records/record-types';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createUser, fetchRecords } from './support/users';

const SEED = 1725;
const STEP_COUNT = 60;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom('relapse', 'relapse', 'undo', 'checkIn', 'checkIn', 'sync', 'sync', 'restart'),
  network: fc.constantFrom('online', 'offline', 'offline', 'dropResponse'),
  hoursAgo: fc.integer({ min: 1, max: 2000 }),
});

function buildCheckInWrite(journal: string, minute: number): Write {
  const updatedAt = new Date(Date.UTC(2026, 0, 15, 12, minute)).toISOString();
  const answers = { mood: 1 + (minute % 5), urge: 0, triggers: [], prayersKept: 5, prayersExcused: false };
  const checkIn = { id: randomUUID(), localDate: '2026-01-15', tz: 'UTC', journal, updatedAt, ...answers };
  return { type: 'putCheckIn', checkIn, previousJournal: null };
}

function sortById(records: { id: string }[]) {
  return records.toSorted((left, right) => left.id.localeCompare(right.id));
}

function collectRecords(partitions: Partition[]) {
  return {
    streaks: sortById(partitions.flatMap(({ streaks = [] }) => streaks)),
    awards: sortById(partitions.flatMap(({ awards = [] }) => awards)),
    checkIns: partitions.flatMap(({ checkIns = [] }) => checkIns),
  };
}

async function dropNextWriteResponse({ page }: Device) {
  await page.route(
    /\/(relapses|check-ins)\//,
    async (route) => {
      await Promise.allSettled([route.fetch()]);
      await route.abort();
    },
    { times: 1 },
  );
}

test('two devices and the server converge under seeded writes, dropped responses and restarts', async ({
  device,
  secondDevice,
}) => {
  test.slow();
  const user = await createUser({ streakDays: 100 });
  const devices = [device, secondDevice] as const;
  const relapseIdsByDevice: [string[], string[]] = [[], []];
  const journals: string[] = [];
  for (const phone of devices) await phone.openApp({ user });

  for (const { deviceIndex, action, network, hoursAgo } of fc.sample(stepArbitrary, {
    seed: SEED,
    numRuns: STEP_COUNT,
  })) {
    const phone = devices[deviceIndex];
    const relapseIds = relapseIdsByDevice[deviceIndex];
    const enqueueWrite = (write: Write) => phone.page.evaluate((value) => devApp.enqueueWrite(value), write);
    if (network === 'dropResponse') await dropNextWriteResponse(phone);
    await phone.setAirplaneMode(network === 'offline');
    if (action === 'restart') await phone.restartApp();
    if (action === 'sync') await phone.page.evaluate(() => Promise.allSettled([devApp.synchronize()]));
    if (action === 'undo' && relapseIds.length > 0)
      await enqueueWrite({ type: 'deleteRelapse', id: relapseIds.shift()! });
    if (action === 'relapse') {
      const relapse = {
        id: randomUUID(),
        occurredAt: subHours(new Date(), hoursAgo).toISOString(),
        note: null,
      };
      relapseIds.push(relapse.id);
      await enqueueWrite({ type: 'putRelapse', relapse });
    }
    if (action === 'checkIn') {
      const journal = `Entry ${journals.length}`;
      journals.push(journal);
      await enqueueWrite(buildCheckInWrite(journal, hoursAgo % 60));
    }
  }
  for (const phone of [...devices, device]) {
    await phone.page.unrouteAll({ behavior: 'wait' });
    await phone.setAirplaneMode(false);
    await phone.page.evaluate(() => devApp.synchronize());
  }

  const changes = await fetchRecords(user);
  const relapseStreaks = changes.streaks.filter(({ startAt }) => new Date(startAt) > user.streakStartAt);
  expect(relapseStreaks.map(({ id }) => id).sort()).toEqual(relapseIdsByDevice.flat().sort());
  expect(changes.checkIns.flatMap(({ journal }) => journal?.split('\n\n')).sort()).toEqual(journals.sort());
  for (const { page } of devices) {
    const { records, outbox } = await page.evaluate(() => devApp.store.getState());
    expect(collectRecords(Object.values(records.partitions))).toEqual(collectRecords([changes]));
    expect(outbox.operations).toEqual([]);
  }
});

test('a request that gets no answer for 15 seconds shows the offline banner', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await page.route('**/sync/changes*', () => undefined);

  await device.restartApp();

  await expect(page.getByText('You’re offline')).toBeVisible({ timeout: 25_000 });
});
