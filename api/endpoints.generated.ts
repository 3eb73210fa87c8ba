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
    receiveAppStoreNotification: build.mutation<
      ReceiveAppStoreNotificationApiResponse,
      ReceiveAppStoreNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/billing/notifications/app-store`,
        method: 'POST',
        body: queryArg.appStoreNotificationRequest,
      }),
    }),
    receiveGooglePlayNotification: build.mutation<
      ReceiveGooglePlayNotificationApiResponse,
      ReceiveGooglePlayNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/billing/notifications/google-play`,
        method: 'POST',
        body: queryArg.googlePlayNotificationRequest,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    submitReceipt: build.mutation<SubmitReceiptApiResponse, SubmitReceiptApiArg>({
      query: (queryArg) => ({
        url: `/billing/receipts`,
        method: 'POST',
        body: queryArg.receiptRequest,
      }),
    }),
    getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
      query: () => ({ url: `/entitlement` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getSource: build.query<GetSourceApiResponse, GetSourceApiArg>({
      query: (queryArg) => ({
        url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}`,
      }),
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
export type ReceiveAppStoreNotificationApiResponse = unknown;
export type ReceiveAppStoreNotificationApiArg = {
  appStoreNotificationRequest: AppStoreNotificationRequest;
};
export type ReceiveGooglePlayNotificationApiResponse = unknown;
export type ReceiveGooglePlayNotificationApiArg = {
  token: string;
  googlePlayNotificationRequest: GooglePlayNotificationRequest;
};
export type SubmitReceiptApiResponse = /** status 200 Successful response */ Entitlement;
export type SubmitReceiptApiArg = {
  receiptRequest: ReceiptRequest;
};
export type GetEntitlementApiResponse = /** status 200 Successful response */ Entitlement;
export type GetEntitlementApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetSourceApiResponse = /** status 200 Successful response */ SourceRecord;
export type GetSourceApiArg = {
  sourceId: string;
};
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
export type AppStoreNotificationRequest = {
  signedPayload: string;
};
export type PubSubMessage = {
  data: string;
};
export type GooglePlayNotificationRequest = {
  message: PubSubMessage;
};
export type EntitlementStatus = 'free' | 'trial' | 'active' | 'expired';
export type Store = 'app_store' | 'google_play';
export type Entitlement = {
  status: EntitlementStatus;
  trialEndsAt: string | null;
  periodEnd: string | null;
  store: Store | null;
  productId: string | null;
  willRenew: boolean;
  isInGracePeriod: boolean;
};
export type ReceiptRequest = {
  store: Store;
  receipt: string;
  /** Moves the subscription from another account. */
  isRestore?: boolean;
};
export type HealthResponse = {
  status: string;
};
export type SourceKind = 'quran' | 'hadith' | 'dua';
export type SourceMadhhab = 'both' | 'sunni' | 'shia';
export type Sex = 'man' | 'woman';
export type SourceRecord = {
  id: string;
  kind: SourceKind;
  collection: string;
  number: string;
  title: string;
  arabic: string;
  transliteration: string | null;
  translation: string;
  translationCredit: string;
  ref: string;
  shortRef: string;
  speaker: string | null;
  narrator: string | null;
  grading: string | null;
  madhhab: SourceMadhhab;
  topics: string[];
  note: string | null;
  audience: Sex | null;
  isExcerpt: boolean;
  isCautionary: boolean;
};
export type HttpError = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string[];
  };
};
export const {
  useSignUpAnonymouslyMutation,
  useSignInWithDeviceTokenMutation,
  useReceiveAppStoreNotificationMutation,
  useReceiveGooglePlayNotificationMutation,
  useSubmitReceiptMutation,
  useGetEntitlementQuery,
  useGetHealthQuery,
  useGetSourceQuery,
} = injectedRtkApi;

export type SocketEventPayloads = {
  'entitlement:update': Entitlement;
};
