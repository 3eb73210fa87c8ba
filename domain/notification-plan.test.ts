import fc from 'fast-check';

import { createPrayerSettings } from '@/testing/prayer-locations';

import { getInstantAt, getLocalTime } from './local-date';
import {
  MAX_PENDING_NOTIFICATIONS,
  type NotificationPlanInput,
  type PlannedNotification,
  planNotifications,
} from './notification-plan';
import { PRAYERS } from './prayer-settings';
import { computePrayerTimes } from './prayer-times';

const prayerSettings = createPrayerSettings('birmingham');

function createPlan(overrides: Partial<NotificationPlanInput> = {}) {
  return planNotifications({
    now: new Date('2027-01-15T00:00:00Z'),
    deviceTimeZone: 'Europe/London',
    prayerSettings,
    reminderSettings: [],
    checkInReminderTime: null,
    hardestHourReminderTime: null,
    checkIns: [],
    ...overrides,
  });
}

function listPlannedIds(overrides: Partial<NotificationPlanInput> = {}) {
  return createPlan(overrides).map(({ id }) => id);
}

it('plans twelve days for five prayers alone', () => {
  const ids = listPlannedIds();
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([60, 'fajr-2027-01-15', 'isha-2027-01-26']);
});

it('plans nine days when both daily reminders are on', () => {
  const ids = listPlannedIds({ checkInReminderTime: '21:00', hardestHourReminderTime: '22:30' });
  expect([ids.length, ids.at(-1)]).toEqual([63, 'hardestHour-2027-01-23']);
});

it('plans nothing when every reminder is off', () => {
  expect(
    createPlan({ reminderSettings: PRAYERS.map((prayer) => ({ prayer, enabled: false, offsetMin: 0 })) }),
  ).toEqual([]);
});

it('keeps a delayed reminder whose prayer has already started', () => {
  const { startAt } = computePrayerTimes('2027-01-15', prayerSettings).asr;
  const [first] = createPlan({
    now: new Date(startAt.getTime() + 60_000),
    reminderSettings: [{ prayer: 'asr', enabled: true, offsetMin: 30 }],
  });
  expect(first?.triggerAt).toEqual(new Date(startAt.getTime() + 30 * 60_000));
});

it("keeps the previous date's Isha when it falls after midnight", () => {
  const [firstId] = listPlannedIds({
    now: getInstantAt('2027-06-22', '00:10', 'Europe/Oslo'),
    prayerSettings: createPrayerSettings('trondheim', { calcMethod: 'Jafari' }),
  });
  expect(firstId).toBe('isha-2027-06-21');
});

it('pauses only prayer reminders, and only on the excused date', () => {
  const ids = listPlannedIds({
    hardestHourReminderTime: '22:30',
    checkIns: [{ localDate: '2027-01-15', prayersExcused: true }],
  });
  expect(ids.slice(0, 2)).toEqual(['hardestHour-2027-01-15', 'fajr-2027-01-16']);
});

it('omits the check-in reminder on a date that has a check-in', () => {
  const [firstId] = listPlannedIds({
    prayerSettings: null,
    checkInReminderTime: '21:00',
    checkIns: [{ localDate: '2027-01-15' }],
  });
  expect(firstId).toBe('checkIn-2027-01-16');
});

it("keeps a daily reminder at its time on the device's clock across a daylight saving change", () => {
  const plan = createPlan({
    now: new Date('2027-03-10T00:00:00Z'),
    deviceTimeZone: 'America/Detroit',
    checkInReminderTime: '21:00',
  });
  const times = plan
    .filter(({ kind }) => kind === 'checkIn')
    .map(({ triggerAt }) => getLocalTime(triggerAt, 'America/Detroit'));
  expect(new Set(times)).toEqual(new Set(['21:00']));
});

describe('for any input', () => {
  const anyTime = fc.constantFrom(null, '00:00', '02:30', '23:59');
  const anyInput = fc.record({
    now: fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
    prayerSettings: fc.constantFrom('tromso', 'apia', 'birmingham').map((name) => createPrayerSettings(name)),
    reminderSettings: fc.array(
      fc.record({
        prayer: fc.constantFrom(...PRAYERS),
        enabled: fc.boolean(),
        offsetMin: fc.integer({ min: -30, max: 30 }),
      }),
      { maxLength: 4 },
    ),
    checkInReminderTime: anyTime,
    hardestHourReminderTime: anyTime,
  });

  function assertForEveryPlan(assertPlan: (plan: PlannedNotification[], now: Date) => void) {
    fc.assert(
      fc.property(anyInput, (input) => assertPlan(createPlan(input), input.now)),
      { seed: 1, numRuns: 60 },
    );
  }

  it('plans between 60 notifications and the pending limit', () => {
    assertForEveryPlan((plan) => {
      expect(plan.length).toBeGreaterThanOrEqual(60);
      expect(plan.length).toBeLessThanOrEqual(MAX_PENDING_NOTIFICATIONS);
    });
  });

  it('gives each notification a unique id', () => {
    assertForEveryPlan((plan) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
  });

  it('plans only future times', () => {
    assertForEveryPlan((plan, now) => expect(plan.filter(({ triggerAt }) => triggerAt <= now)).toEqual([]));
  });

  it('sets isLast on the last notification only', () => {
    assertForEveryPlan((plan) => expect(plan.filter(({ isLast }) => isLast)).toEqual([plan.at(-1)]));
  });
});
