import { baseApi } from '@/api/base-api';
import type { SignInResult } from '@/store/session/start-session';

interface TestLogin {
  key: string;
  label: string;
}

/** Only the dev server has these routes, so they are not in openapi.json. */
export const { useListTestLoginsQuery, useCreateTestSessionMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTestLogins: build.query<{ items: TestLogin[] }, void>({
      query: () => ({ url: '/dev/test-logins' }),
    }),
    createTestSession: build.mutation<SignInResult, string>({
      query: (key) => ({ url: `/dev/test-logins/${key}`, method: 'POST' }),
    }),
  }),
});
