import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';

import type { Streak } from '@/domain/streaks';
import type { CheckIn, Plan, Profile, SosSession } from '@/store/records/record-types';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

export function getTimeDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * millisecondsInDay).toISOString();
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: TEST_USER_ID,
    alias: 'QuietCedar',
    sex: 'man',
    madhhab: 'sunni',
    role: 'member',
    birthYear: 1995,
    calcMethod: 'MuslimWorldLeague',
    asrMethod: 'standard',
    prayerAdjustments: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
    lat: 52.5,
    lng: -1.9,
    city: 'Birmingham',
    countryCode: 'GB',
    tz: 'Europe/London',
    whyText: null,
    checkInReminderTime: null,
    hardestHourReminderTime: null,
    hasEmail: false,
    hasRecoveryCode: false,
    hasPin: false,
    isOnboarded: true,
    isBanned: false,
    createdAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildStreak(overrides: Partial<Streak> = {}): Streak {
  return { id: randomUUID(), startAt: getTimeDaysAgo(0), endAt: null, endNote: null, ...overrides };
}

export function buildCheckIn(localDate: string, overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: randomUUID(),
    localDate,
    tz: 'Europe/London',
    mood: 3,
    urge: 4,
    triggers: [],
    prayersKept: 5,
    prayersExcused: false,
    journal: null,
    updatedAt: `${localDate}T12:00:00.000Z`,
    ...overrides,
  };
}

export function buildSosSession(overrides: Partial<SosSession> = {}): SosSession {
  return {
    id: randomUUID(),
    startedAt: getTimeDaysAgo(0),
    stepsCompleted: 5,
    outcome: 'completed',
    tz: 'Europe/London',
    urgeEased: null,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: randomUUID(),
    trigger: 'Awake after midnight',
    action: 'Make wudu',
    createdAt: getTimeDaysAgo(0),
    ...overrides,
  };
}
