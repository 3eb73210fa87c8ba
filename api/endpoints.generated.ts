// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '@/api/base-api';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUpAnonymously: build.mutation<SignUpAnonymouslyApiResponse, SignUpAnonymouslyApiArg>({
      query: (queryArg) => ({
        url: `/auth/anonymous`,
        method: 'POST',
        body: queryArg.anonymousSignUpRequest,
      }),
    }),
    signInWithDeviceToken: build.mutation<SignInWithDeviceTokenApiResponse, SignInWithDeviceTokenApiArg>({
      query: (queryArg) => ({
        url: `/auth/device`,
        method: 'POST',
        body: queryArg.deviceSignInRequest,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SignUpAnonymouslyApiResponse = /** status 201 Successful response */ SignInResponse;
export type SignUpAnonymouslyApiArg = {
  anonymousSignUpRequest: AnonymousSignUpRequest;
};
export type SignInWithDeviceTokenApiResponse = /** status 200 Successful response */ SignInResponse;
export type SignInWithDeviceTokenApiArg = {
  deviceSignInRequest: DeviceSignInRequest;
};
export type GetHealthApiResponse = /** status 200 Successful response */ HealthResponse;
export type GetHealthApiArg = void;
export type SignInResponse = {
  sessionToken: string;
  deviceToken: string;
  userId: string;
  isOnboarded: boolean;
};
export type ValidationError = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string[];
  };
};
export type AnonymousSignUpRequest = {
  birthYear: number;
  deviceName?: string | null;
};
export type DeviceSignInRequest = {
  deviceToken: string;
};
export type HealthResponse = {
  status: string;
};
export const { useSignUpAnonymouslyMutation, useSignInWithDeviceTokenMutation, useGetHealthQuery } =
  injectedRtkApi;

export type SocketEventPayloads = {};
