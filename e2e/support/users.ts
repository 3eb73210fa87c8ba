import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';

import type { SyncChanges } from '@/store/records/record-types';
import type { SignInResult } from '@/store/session/start-session';

import { type ApiRoute, callApi } from './call-api';

export interface Session extends SignInResult {
  /** Calls the API as this user. */
  callApi<Response = unknown>(route: ApiRoute, body?: object): Promise<Response>;
}

export interface TestUser extends Session {
  alias: string;
  streakStartAt: Date;
}

const DEFAULT_PROFILE = {
  alias: 'QuietCedar',
  sex: 'man' as 'man' | 'woman',
  madhhab: 'sunni' as 'sunni' | 'shia',
  calcMethod: 'MuslimWorldLeague',
  lat: 51.5,
  lng: -0.1,
  city: 'London',
  tz: 'Europe/London',
  whyText: null as string | null,
};

export interface UserOptions extends Partial<typeof DEFAULT_PROFILE> {
  /** The streak began `streakDays` days plus `streakHours` hours ago. */
  streakDays?: number;
  streakHours?: number;
  entitlement?: 'free' | 'trial' | 'active';
}

/** Creates an anonymous account and completes its onboarding, through the public API. */
export async function createUser(options: UserOptions = {}): Promise<TestUser> {
  const { streakDays = 0, streakHours = 1, entitlement = 'free', ...profileOptions } = options;
  const streakStartAt = subHours(new Date(), streakDays * 24 + streakHours);
  const profile = { ...DEFAULT_PROFILE, ...profileOptions, streakStartAt };

  const session = await createSession('POST /auth/anonymous', { birthYear: 1995 });
  await session.callApi('PUT /me/onboarding', profile);
  if (entitlement !== 'free') {
    const receipt = `dev:${entitlement}:${randomUUID()}`;
    await session.callApi('POST /billing/receipts', { store: 'app_store', receipt });
  }
  return { ...session, alias: profile.alias, streakStartAt };
}

/** Signs in to a demo account of the dev server, such as `moderator`. */
export function createTestLoginSession(key: string): Promise<Session> {
  return createSession(`POST /dev/test-logins/${key}`);
}

export function fetchRecords(user: Session): Promise<SyncChanges> {
  return user.callApi('GET /sync/changes?sinceRevision=0');
}

async function createSession(signInRoute: ApiRoute, credentials?: object): Promise<Session> {
  const tokens = await callApi<SignInResult>(signInRoute, credentials);
  return { ...tokens, callApi: (route, body) => callApi(route, body, tokens.sessionToken) };
}
