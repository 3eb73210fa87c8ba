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
    signInWithEmail: build.mutation<SignInWithEmailApiResponse, SignInWithEmailApiArg>({
      query: (queryArg) => ({
        url: `/auth/email`,
        method: 'POST',
        body: queryArg.emailSignInRequest,
      }),
    }),
    requestEmailCode: build.mutation<RequestEmailCodeApiResponse, RequestEmailCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/email-codes`,
        method: 'POST',
        body: queryArg.emailCodeRequest,
      }),
    }),
    signInWithRecoveryCode: build.mutation<SignInWithRecoveryCodeApiResponse, SignInWithRecoveryCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/recovery`,
        method: 'POST',
        body: queryArg.recoverySignInRequest,
      }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: () => ({ url: `/auth/refresh`, method: 'POST' }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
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
    getBlockPage: build.query<GetBlockPageApiResponse, GetBlockPageApiArg>({
      query: (queryArg) => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    deleteBlock: build.mutation<DeleteBlockApiResponse, DeleteBlockApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
        method: 'DELETE',
      }),
    }),
    putBookmark: build.mutation<PutBookmarkApiResponse, PutBookmarkApiArg>({
      query: (queryArg) => ({
        url: `/bookmarks/${encodeURIComponent(String(queryArg.sourceId))}`,
        method: 'PUT',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteBookmark: build.mutation<DeleteBookmarkApiResponse, DeleteBookmarkApiArg>({
      query: (queryArg) => ({
        url: `/bookmarks/${encodeURIComponent(String(queryArg.sourceId))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listChatMessages: build.query<ListChatMessagesApiResponse, ListChatMessagesApiArg>({
      query: (queryArg) => ({
        url: `/chat/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    deleteChatMessages: build.mutation<DeleteChatMessagesApiResponse, DeleteChatMessagesApiArg>({
      query: () => ({ url: `/chat/messages`, method: 'DELETE' }),
    }),
    getChatUsage: build.query<GetChatUsageApiResponse, GetChatUsageApiArg>({
      query: () => ({ url: `/chat/usage` }),
    }),
    putCheckIn: build.mutation<PutCheckInApiResponse, PutCheckInApiArg>({
      query: (queryArg) => ({
        url: `/check-ins/${encodeURIComponent(String(queryArg.localDate))}`,
        method: 'PUT',
        body: queryArg.checkInRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteCheckIn: build.mutation<DeleteCheckInApiResponse, DeleteCheckInApiArg>({
      query: (queryArg) => ({
        url: `/check-ins/${encodeURIComponent(String(queryArg.localDate))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
        params: {
          id: queryArg.id,
        },
      }),
    }),
    getCommunitySettings: build.query<GetCommunitySettingsApiResponse, GetCommunitySettingsApiArg>({
      query: () => ({ url: `/community/settings` }),
    }),
    updateCommunitySettings: build.mutation<
      UpdateCommunitySettingsApiResponse,
      UpdateCommunitySettingsApiArg
    >({
      query: (queryArg) => ({
        url: `/community/settings`,
        method: 'PATCH',
        body: queryArg.communitySettingsRequest,
      }),
    }),
    getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
      query: () => ({ url: `/entitlement` }),
    }),
    getFeedPage: build.query<GetFeedPageApiResponse, GetFeedPageApiArg>({
      query: (queryArg) => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    putLessonCompletion: build.mutation<PutLessonCompletionApiResponse, PutLessonCompletionApiArg>({
      query: (queryArg) => ({
        url: `/lesson-completions/${encodeURIComponent(String(queryArg.lessonId))}`,
        method: 'PUT',
        body: queryArg.lessonCompletionRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.profileChangesRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
      query: () => ({ url: `/me/devices` }),
    }),
    signOutOtherDevices: build.mutation<SignOutOtherDevicesApiResponse, SignOutOtherDevicesApiArg>({
      query: () => ({ url: `/me/devices`, method: 'DELETE' }),
    }),
    attachEmail: build.mutation<AttachEmailApiResponse, AttachEmailApiArg>({
      query: (queryArg) => ({
        url: `/me/email`,
        method: 'PUT',
        body: queryArg.emailAttachmentRequest,
      }),
    }),
    exportAccount: build.mutation<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export`, method: 'GET' }),
    }),
    importAccount: build.mutation<ImportAccountApiResponse, ImportAccountApiArg>({
      query: (queryArg) => ({
        url: `/me/import`,
        method: 'POST',
        body: queryArg.importRequest,
      }),
    }),
    completeOnboarding: build.mutation<CompleteOnboardingApiResponse, CompleteOnboardingApiArg>({
      query: (queryArg) => ({
        url: `/me/onboarding`,
        method: 'PUT',
        body: queryArg.onboardingRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    putPin: build.mutation<PutPinApiResponse, PutPinApiArg>({
      query: (queryArg) => ({
        url: `/me/pin`,
        method: 'PUT',
        body: queryArg.pinRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deletePin: build.mutation<DeletePinApiResponse, DeletePinApiArg>({
      query: (queryArg) => ({
        url: `/me/pin`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createRecoveryCode: build.mutation<CreateRecoveryCodeApiResponse, CreateRecoveryCodeApiArg>({
      query: () => ({ url: `/me/recovery-code`, method: 'POST' }),
    }),
    checkRecoveryCode: build.mutation<CheckRecoveryCodeApiResponse, CheckRecoveryCodeApiArg>({
      query: (queryArg) => ({
        url: `/me/recovery-code/check`,
        method: 'POST',
        body: queryArg.recoveryCodeCheckRequest,
      }),
    }),
    getModerationActionPage: build.query<GetModerationActionPageApiResponse, GetModerationActionPageApiArg>({
      query: (queryArg) => ({
        url: `/moderation/actions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getBanPage: build.query<GetBanPageApiResponse, GetBanPageApiArg>({
      query: (queryArg) => ({
        url: `/moderation/bans`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    liftBan: build.mutation<LiftBanApiResponse, LiftBanApiArg>({
      query: (queryArg) => ({
        url: `/moderation/bans/${encodeURIComponent(String(queryArg.banId))}`,
        method: 'DELETE',
      }),
    }),
    getModerationQueuePage: build.query<GetModerationQueuePageApiResponse, GetModerationQueuePageApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    resolveReport: build.mutation<ResolveReportApiResponse, ResolveReportApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports/${encodeURIComponent(String(queryArg.reportId))}/resolution`,
        method: 'POST',
        body: queryArg.resolutionRequest,
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    acknowledgeNotification: build.mutation<
      AcknowledgeNotificationApiResponse,
      AcknowledgeNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}`,
        method: 'DELETE',
      }),
    }),
    getPartnership: build.query<GetPartnershipApiResponse, GetPartnershipApiArg>({
      query: () => ({ url: `/partnership` }),
    }),
    requestPartnership: build.mutation<RequestPartnershipApiResponse, RequestPartnershipApiArg>({
      query: () => ({ url: `/partnership`, method: 'POST' }),
    }),
    endPartnership: build.mutation<EndPartnershipApiResponse, EndPartnershipApiArg>({
      query: () => ({ url: `/partnership`, method: 'DELETE' }),
    }),
    sendEncouragement: build.mutation<SendEncouragementApiResponse, SendEncouragementApiArg>({
      query: (queryArg) => ({
        url: `/partnership/encouragements`,
        method: 'POST',
        body: queryArg.encouragementRequest,
      }),
    }),
    reportPartner: build.mutation<ReportPartnerApiResponse, ReportPartnerApiArg>({
      query: (queryArg) => ({
        url: `/partnership/reports`,
        method: 'POST',
        body: queryArg.partnerReportRequest,
      }),
    }),
    putPlan: build.mutation<PutPlanApiResponse, PutPlanApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.planRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deletePlan: build.mutation<DeletePlanApiResponse, DeletePlanApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: (queryArg) => ({
        url: `/posts`,
        method: 'POST',
        body: queryArg.postRequest,
      }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        method: 'DELETE',
      }),
    }),
    blockPostAuthor: build.mutation<BlockPostAuthorApiResponse, BlockPostAuthorApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/block`,
        method: 'POST',
      }),
    }),
    putReaction: build.mutation<PutReactionApiResponse, PutReactionApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/reaction`,
        method: 'PUT',
        body: queryArg.reactionRequest,
      }),
    }),
    deleteReaction: build.mutation<DeleteReactionApiResponse, DeleteReactionApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/reaction`,
        method: 'DELETE',
      }),
    }),
    reportPost: build.mutation<ReportPostApiResponse, ReportPostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/reports`,
        method: 'POST',
        body: queryArg.postReportRequest,
      }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    putRelapse: build.mutation<PutRelapseApiResponse, PutRelapseApiArg>({
      query: (queryArg) => ({
        url: `/relapses/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.relapseRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteRelapse: build.mutation<DeleteRelapseApiResponse, DeleteRelapseApiArg>({
      query: (queryArg) => ({
        url: `/relapses/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    putReminderSetting: build.mutation<PutReminderSettingApiResponse, PutReminderSettingApiArg>({
      query: (queryArg) => ({
        url: `/reminder-settings/${encodeURIComponent(String(queryArg.prayer))}`,
        method: 'PUT',
        body: queryArg.reminderSettingRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    putSosSession: build.mutation<PutSosSessionApiResponse, PutSosSessionApiArg>({
      query: (queryArg) => ({
        url: `/sos-sessions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.sosSessionRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getSource: build.query<GetSourceApiResponse, GetSourceApiArg>({
      query: (queryArg) => ({
        url: `/sources/${encodeURIComponent(String(queryArg.sourceId))}`,
      }),
    }),
    getSyncChanges: build.mutation<GetSyncChangesApiResponse, GetSyncChangesApiArg>({
      query: (queryArg) => ({
        url: `/sync/changes`,
        method: 'GET',
        params: {
          sinceRevision: queryArg.sinceRevision,
        },
      }),
    }),
    putToolSession: build.mutation<PutToolSessionApiResponse, PutToolSessionApiArg>({
      query: (queryArg) => ({
        url: `/tool-sessions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.toolSessionRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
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
export type SignInWithEmailApiResponse = /** status 200 Successful response */ SignInResponse;
export type SignInWithEmailApiArg = {
  emailSignInRequest: EmailSignInRequest;
};
export type RequestEmailCodeApiResponse = unknown;
export type RequestEmailCodeApiArg = {
  emailCodeRequest: EmailCodeRequest;
};
export type SignInWithRecoveryCodeApiResponse = /** status 200 Successful response */ SignInResponse;
export type SignInWithRecoveryCodeApiArg = {
  recoverySignInRequest: RecoverySignInRequest;
};
export type RefreshSessionApiResponse = /** status 200 Successful response */ SessionTokenResponse;
export type RefreshSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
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
export type GetBlockPageApiResponse = /** status 200 Successful response */ BlockPage;
export type GetBlockPageApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  blockId: string;
};
export type PutBookmarkApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutBookmarkApiArg = {
  'Idempotency-Key'?: string;
  sourceId: string;
};
export type DeleteBookmarkApiResponse = /** status 200 Successful response */ WriteResponse;
export type DeleteBookmarkApiArg = {
  'Idempotency-Key'?: string;
  sourceId: string;
};
export type ListChatMessagesApiResponse = /** status 200 Successful response */ ChatMessagePage;
export type ListChatMessagesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteChatMessagesApiResponse = unknown;
export type DeleteChatMessagesApiArg = void;
export type GetChatUsageApiResponse = /** status 200 Successful response */ ChatUsage;
export type GetChatUsageApiArg = void;
export type PutCheckInApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutCheckInApiArg = {
  'Idempotency-Key'?: string;
  localDate: string;
  checkInRequest: CheckInRequest;
};
export type DeleteCheckInApiResponse = /** status 200 Successful response */ WriteResponse;
export type DeleteCheckInApiArg = {
  'Idempotency-Key'?: string;
  id?: string | null;
  localDate: string;
};
export type GetCommunitySettingsApiResponse = /** status 200 Successful response */ CommunitySettingsResponse;
export type GetCommunitySettingsApiArg = void;
export type UpdateCommunitySettingsApiResponse =
  /** status 200 Successful response */ CommunitySettingsResponse;
export type UpdateCommunitySettingsApiArg = {
  communitySettingsRequest: CommunitySettingsRequest;
};
export type GetEntitlementApiResponse = /** status 200 Successful response */ Entitlement;
export type GetEntitlementApiArg = void;
export type GetFeedPageApiResponse = /** status 200 Successful response */ FeedPage;
export type GetFeedPageApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetHealthApiResponse = /** status 200 Successful response */ HealthResponse;
export type GetHealthApiArg = void;
export type PutLessonCompletionApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutLessonCompletionApiArg = {
  'Idempotency-Key'?: string;
  lessonId: string;
  lessonCompletionRequest: LessonCompletionRequest;
};
export type GetProfileApiResponse = /** status 200 Successful response */ ProfileResponse;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful response */ ProfileResponse;
export type UpdateProfileApiArg = {
  'Idempotency-Key'?: string;
  profileChangesRequest: ProfileChangesRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListDevicesApiResponse = /** status 200 Successful response */ DeviceListResponse;
export type ListDevicesApiArg = void;
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type AttachEmailApiResponse = /** status 200 Successful response */ ProfileResponse;
export type AttachEmailApiArg = {
  emailAttachmentRequest: EmailAttachmentRequest;
};
export type ExportAccountApiResponse = /** status 200 Successful response */ AccountExport;
export type ExportAccountApiArg = void;
export type ImportAccountApiResponse = /** status 200 Successful response */ ImportSummary;
export type ImportAccountApiArg = {
  importRequest: ImportRequest;
};
export type CompleteOnboardingApiResponse = /** status 200 Successful response */ ProfileResponse;
export type CompleteOnboardingApiArg = {
  'Idempotency-Key'?: string;
  onboardingRequest: OnboardingRequest;
};
export type PutPinApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutPinApiArg = {
  'Idempotency-Key'?: string;
  pinRequest: PinRequest;
};
export type DeletePinApiResponse = /** status 200 Successful response */ WriteResponse;
export type DeletePinApiArg = {
  'Idempotency-Key'?: string;
};
export type CreateRecoveryCodeApiResponse = /** status 201 Successful response */ RecoveryCodeResponse;
export type CreateRecoveryCodeApiArg = void;
export type CheckRecoveryCodeApiResponse = unknown;
export type CheckRecoveryCodeApiArg = {
  recoveryCodeCheckRequest: RecoveryCodeCheckRequest;
};
export type GetModerationActionPageApiResponse = /** status 200 Successful response */ ModerationActionPage;
export type GetModerationActionPageApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetBanPageApiResponse = /** status 200 Successful response */ ModerationActionPage;
export type GetBanPageApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type LiftBanApiResponse = unknown;
export type LiftBanApiArg = {
  banId: string;
};
export type GetModerationQueuePageApiResponse = /** status 200 Successful response */ ModerationQueuePage;
export type GetModerationQueuePageApiArg = {
  cursor?: string;
  limit?: number;
};
export type ResolveReportApiResponse = unknown;
export type ResolveReportApiArg = {
  reportId: string;
  resolutionRequest: ResolutionRequest;
};
export type ListNotificationsApiResponse = /** status 200 Successful response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type AcknowledgeNotificationApiResponse = unknown;
export type AcknowledgeNotificationApiArg = {
  notificationId: string;
};
export type GetPartnershipApiResponse = /** status 200 Successful response */ PartnershipResponse;
export type GetPartnershipApiArg = void;
export type RequestPartnershipApiResponse = /** status 200 Successful response */ PartnershipResponse;
export type RequestPartnershipApiArg = void;
export type EndPartnershipApiResponse = /** status 200 Successful response */ PartnershipResponse;
export type EndPartnershipApiArg = void;
export type SendEncouragementApiResponse = /** status 201 Successful response */ EncouragementResponse;
export type SendEncouragementApiArg = {
  encouragementRequest: EncouragementRequest;
};
export type ReportPartnerApiResponse = unknown;
export type ReportPartnerApiArg = {
  partnerReportRequest: PartnerReportRequest;
};
export type PutPlanApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutPlanApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  planRequest: PlanRequest;
};
export type DeletePlanApiResponse = /** status 200 Successful response */ WriteResponse;
export type DeletePlanApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type CreatePostApiResponse = /** status 201 Successful response */ PublishedPost;
export type CreatePostApiArg = {
  postRequest: PostRequest;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type BlockPostAuthorApiResponse = unknown;
export type BlockPostAuthorApiArg = {
  postId: string;
};
export type PutReactionApiResponse = unknown;
export type PutReactionApiArg = {
  postId: string;
  reactionRequest: ReactionRequest;
};
export type DeleteReactionApiResponse = unknown;
export type DeleteReactionApiArg = {
  postId: string;
};
export type ReportPostApiResponse = unknown;
export type ReportPostApiArg = {
  postId: string;
  postReportRequest: PostReportRequest;
};
export type GetReadinessApiResponse = /** status 200 Successful response */ HealthResponse;
export type GetReadinessApiArg = void;
export type PutRelapseApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutRelapseApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  relapseRequest: RelapseRequest;
};
export type DeleteRelapseApiResponse = /** status 200 Successful response */ WriteResponse;
export type DeleteRelapseApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type PutReminderSettingApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutReminderSettingApiArg = {
  'Idempotency-Key'?: string;
  prayer: Prayer;
  reminderSettingRequest: ReminderSettingRequest;
};
export type PutSosSessionApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutSosSessionApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  sosSessionRequest: SosSessionRequest;
};
export type GetSourceApiResponse = /** status 200 Successful response */ SourceRecord;
export type GetSourceApiArg = {
  sourceId: string;
};
export type GetSyncChangesApiResponse = /** status 200 Successful response */ SyncChangesResponse;
export type GetSyncChangesApiArg = {
  sinceRevision?: number;
};
export type PutToolSessionApiResponse = /** status 200 Successful response */ WriteResponse;
export type PutToolSessionApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  toolSessionRequest: ToolSessionRequest;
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
export type EmailSignInRequest = {
  email: string;
  code: string;
  /** Required when the address has no account. */
  birthYear?: number | null;
  /** Required when the account has a PIN. */
  pin?: string | null;
  deviceName?: string | null;
};
export type EmailCodeRequest = {
  email: string;
};
export type RecoverySignInRequest = {
  recoveryCode: string;
  deviceName?: string | null;
};
export type SessionTokenResponse = {
  sessionToken: string;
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
export type BlockResponse = {
  id: string;
  alias: string | null;
  createdAt: string;
};
export type BlockPage = {
  items: BlockResponse[];
  nextCursor: string | null;
};
export type HttpError = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string[];
  };
};
export type WriteResponse = {
  revision: number;
};
export type ChatRole = 'user' | 'assistant';
export type SourceKind = 'quran' | 'hadith' | 'dua';
export type Citation = {
  sourceId: string;
  kind: SourceKind;
  ref: string;
};
export type ChatMessageStatus = 'failed' | 'pending' | 'complete';
export type ChatMessageRecord = {
  id: string;
  role: ChatRole;
  text: string;
  citations: Citation[];
  isCrisisGuidance: boolean;
  replyToId: string | null;
  status: ChatMessageStatus;
  createdAt: string;
};
export type ChatMessagePage = {
  items: ChatMessageRecord[];
  nextCursor: string | null;
};
export type ChatUsage = {
  dailyLimit: number;
  /** Null when the user has unlimited chat. */
  remainingCount: number | null;
  resetsAt: string;
};
export type CheckInRequest = {
  id: string;
  tz: string;
  mood: number;
  urge: number;
  triggers?: string[];
  prayersKept: number;
  prayersExcused?: boolean;
  /** At most 2,000 characters, unless it edits a longer, merged text. */
  journal?: string | null;
  /** The text that this edit started from. */
  previousJournal?: string | null;
  updatedAt: string;
};
export type CommunitySettingsResponse = {
  isFeedSameSex: boolean;
  sharesPrayerCounts: boolean;
};
export type CommunitySettingsRequest = {
  isFeedSameSex?: boolean | null;
  sharesPrayerCounts?: boolean | null;
};
export type ReactionKind = 'dua' | 'with_you';
export type FeedPost = {
  id: string;
  /** Null after the deletion of the author's account. */
  alias: string | null;
  dayBucket: number;
  text: string;
  createdAt: string;
  isOwn: boolean;
  duaCount: number;
  withYouCount: number;
  ownReaction: ReactionKind | null;
};
export type FeedPage = {
  items: FeedPost[];
  nextCursor: string | null;
};
export type HealthResponse = {
  status: 'ok' | 'degraded';
};
export type LessonCompletionRequest = {
  completedAt: string;
};
export type Role = 'member' | 'moderator';
export type Sex = 'man' | 'woman';
export type Madhhab = 'sunni' | 'shia';
export type CalcMethod =
  | 'MuslimWorldLeague'
  | 'Egyptian'
  | 'Karachi'
  | 'UmmAlQura'
  | 'Dubai'
  | 'MoonsightingCommittee'
  | 'NorthAmerica'
  | 'Kuwait'
  | 'Qatar'
  | 'Singapore'
  | 'Tehran'
  | 'Turkey'
  | 'Jafari';
export type AsrMethod = 'standard' | 'hanafi';
export type PrayerAdjustmentsResponse = {
  fajr: number;
  dhuhr: number;
  asr: number;
  maghrib: number;
  isha: number;
};
export type ProfileResponse = {
  id: string;
  role: Role;
  birthYear: number;
  createdAt: string;
  isOnboarded: boolean;
  isBanned: boolean;
  hasEmail: boolean;
  hasRecoveryCode: boolean;
  hasPin: boolean;
  alias: string | null;
  sex: Sex | null;
  madhhab: Madhhab;
  whyText: string | null;
  lat: number | null;
  lng: number | null;
  city: string | null;
  countryCode: string | null;
  tz: string;
  calcMethod: CalcMethod;
  asrMethod: AsrMethod;
  prayerAdjustments: PrayerAdjustmentsResponse;
  checkInReminderTime: string | null;
  hardestHourReminderTime: string | null;
};
export type PrayerAdjustmentsRequest = {
  fajr: number;
  dhuhr: number;
  asr: number;
  maghrib: number;
  isha: number;
};
export type ProfileChangesRequest = {
  whyText?: string | null;
  lat?: number | null;
  lng?: number | null;
  city?: string | null;
  countryCode?: string | null;
  asrMethod?: AsrMethod;
  prayerAdjustments?: PrayerAdjustmentsRequest;
  checkInReminderTime?: string | null;
  hardestHourReminderTime?: string | null;
  alias?: string;
  madhhab?: Madhhab;
  calcMethod?: CalcMethod;
  tz?: string;
  /** Corrects the start of the first streak. */
  streakStartAt?: string;
};
export type DeviceResponse = {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string;
  isCurrent: boolean;
};
export type DeviceListResponse = {
  items: DeviceResponse[];
  nextCursor: string | null;
};
export type EmailAttachmentRequest = {
  email: string;
  code: string;
};
export type StreakResponse = {
  id: string;
  startAt: string;
  endAt: string | null;
  endNote: string | null;
};
export type AwardResponse = {
  id: string;
  streakId: string;
  days: number;
  earnedAt: string;
};
export type CheckInResponse = {
  id: string;
  localDate: string;
  tz: string;
  mood: number;
  urge: number;
  triggers: string[];
  prayersKept: number;
  prayersExcused: boolean;
  journal: string | null;
  updatedAt: string;
};
export type SosOutcome = 'completed' | 'abandoned';
export type SosSessionResponse = {
  id: string;
  startedAt: string;
  stepsCompleted: number;
  outcome: SosOutcome;
  tz: string | null;
  urgeEased: boolean | null;
};
export type Tool = 'box' | 'surf' | 'grounding' | 'distance';
export type ToolSessionResponse = {
  id: string;
  tool: Tool;
  durationSec: number;
  at: string;
  intensityBefore: number | null;
  intensityAfter: number | null;
};
export type Prayer = 'fajr' | 'dhuhr' | 'asr' | 'maghrib' | 'isha';
export type ReminderSettingResponse = {
  id: Prayer;
  prayer: Prayer;
  enabled: boolean;
  offsetMin: number;
};
export type BookmarkResponse = {
  id: string;
  sourceId: string;
  createdAt: string;
};
export type PlanResponse = {
  id: string;
  trigger: string;
  action: string;
  createdAt: string;
};
export type LessonCompletionResponse = {
  id: string;
  lessonId: string;
  completedAt: string;
};
export type ExportedChatUsage = {
  date: string;
  chatCount: number;
};
export type ExportedPost = {
  id: string;
  dayBucket: number;
  text: string;
  hidden: boolean;
  createdAt: string;
  deletedAt: string | null;
};
export type ExportedReaction = {
  kind: ReactionKind;
};
export type ExportedBlock = {
  id: string;
  createdAt: string;
};
export type ReportTargetType = 'post' | 'user';
export type ReportReason = 'spam' | 'explicit' | 'harassment' | 'self_harm' | 'other';
export type ExportedReport = {
  targetType: ReportTargetType;
  reason: ReportReason;
  createdAt: string;
};
export type PartnershipStatus = 'pending' | 'active' | 'ended';
export type ExportedPartnership = {
  id: string;
  status: PartnershipStatus;
  matchedAt: string | null;
  endedAt: string | null;
};
export type EncouragementPreset =
  'made_dua' | 'keep_going' | 'with_you' | 'well_done' | 'begin_again' | 'thank_you' | 'support_request';
export type ExportedEncouragement = {
  partnershipId: string;
  presetKey: EncouragementPreset;
  at: string;
};
export type NotificationResponse = {
  id: string;
  title: string;
  body: string;
  createdAt: string;
};
export type ExportedDevice = {
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string;
  revokedAt: string | null;
};
export type AccountExport = {
  formatVersion: number;
  exportedAt: string;
  profile: ProfileResponse;
  communitySettings: CommunitySettingsResponse;
  entitlement: Entitlement;
  streaks: StreakResponse[];
  awards: AwardResponse[];
  checkIns: CheckInResponse[];
  sosSessions: SosSessionResponse[];
  toolSessions: ToolSessionResponse[];
  reminderSettings: ReminderSettingResponse[];
  bookmarks: BookmarkResponse[];
  plans: PlanResponse[];
  lessonCompletions: LessonCompletionResponse[];
  chatMessages: ChatMessageRecord[];
  chatUsage: ExportedChatUsage[];
  posts: ExportedPost[];
  reactions: ExportedReaction[];
  blocks: ExportedBlock[];
  reports: ExportedReport[];
  partnerships: ExportedPartnership[];
  encouragements: ExportedEncouragement[];
  notifications: NotificationResponse[];
  devices: ExportedDevice[];
};
export type ImportSummary = {
  streaks: number;
  checkIns: number;
  sosSessions: number;
  toolSessions: number;
  reminderSettings: number;
  bookmarks: number;
  plans: number;
  lessonCompletions: number;
  chatMessages: number;
};
export type ImportRequest = {
  file: Blob;
};
export type OnboardingRequest = {
  whyText?: string | null;
  lat?: number | null;
  lng?: number | null;
  city?: string | null;
  countryCode?: string | null;
  asrMethod?: AsrMethod;
  prayerAdjustments?: PrayerAdjustmentsRequest;
  checkInReminderTime?: string | null;
  hardestHourReminderTime?: string | null;
  alias: string;
  sex: Sex;
  madhhab: Madhhab;
  calcMethod: CalcMethod;
  tz: string;
  streakStartAt?: string | null;
};
export type PinRequest = {
  /** The salt, a colon, and the hexadecimal SHA-256 of the salt followed by the PIN. */
  pinHash: string;
};
export type RecoveryCodeResponse = {
  recoveryCode: string;
};
export type RecoveryCodeCheckRequest = {
  recoveryCode: string;
};
export type ModerationActionType = 'hide' | 'dismiss' | 'ban' | 'lift_ban';
export type ModerationActionResponse = {
  id: string;
  action: ModerationActionType;
  alias: string | null;
  moderatorAlias: string | null;
  reason: ReportReason | null;
  createdAt: string;
};
export type ModerationActionPage = {
  items: ModerationActionResponse[];
  nextCursor: string | null;
};
export type ReportedPost = {
  id: string;
  text: string;
  dayBucket: number;
  hidden: boolean;
  createdAt: string;
  deletedAt: string | null;
};
export type CaseReport = {
  id: string;
  reason: ReportReason;
  isAutomatic: boolean;
  /** The age when the report was filed. */
  reporterAccountAgeDays: number | null;
  createdAt: string;
};
export type ModerationCase = {
  id: string;
  targetType: ReportTargetType;
  alias: string | null;
  isBanned: boolean;
  isCrisis: boolean;
  post: ReportedPost | null;
  /** What a reported partner sent in the last 30 days. */
  sentEncouragementCount: number | null;
  reports: CaseReport[];
};
export type ModerationQueuePage = {
  items: ModerationCase[];
  nextCursor: string | null;
};
export type ResolutionRequest = {
  action: 'hide' | 'dismiss' | 'ban';
};
export type NotificationPage = {
  items: NotificationResponse[];
  nextCursor: string | null;
};
export type PartnerCheckIn = {
  localDate: string;
  mood: number;
  urge: number;
  /** Null if prayer counts are not shared or the day is excused. */
  prayersKept: number | null;
};
export type PartnerProgress = {
  streakStartAt: string | null;
  checkIns: PartnerCheckIn[];
};
export type EncouragementResponse = {
  id: string;
  presetKey: EncouragementPreset;
  isOwn: boolean;
  at: string;
};
export type FormerPartnership = {
  id: string;
  matchedAt: string;
  endedAt: string;
  isReported: boolean;
};
export type PartnershipResponse = {
  status: PartnershipStatus | 'none';
  id: string | null;
  expiresAt: string | null;
  hasRequestExpired: boolean;
  partner: PartnerProgress | null;
  isRematchOffered: boolean;
  encouragements: EncouragementResponse[];
  formerPartnerships: FormerPartnership[];
};
export type EncouragementRequest = {
  id?: string;
  presetKey: EncouragementPreset;
};
export type PartnerReportRequest = {
  reason: ReportReason;
  /** Defaults to the most recent match. */
  partnershipId?: string | null;
};
export type PlanRequest = {
  trigger: string;
  action: string;
  createdAt: string;
};
export type PublishedPost = {
  id: string;
  dayBucket: number;
  text: string;
  createdAt: string;
  isCrisis: boolean;
};
export type PostRequest = {
  id?: string;
  text: string;
};
export type ReactionRequest = {
  kind?: ReactionKind;
};
export type PostReportRequest = {
  reason: ReportReason;
};
export type RelapseRequest = {
  occurredAt: string;
  note?: string | null;
  /** When the relapse was entered. The awards due by then are kept. */
  loggedAt?: string | null;
};
export type ReminderSettingRequest = {
  enabled: boolean;
  offsetMin: number;
};
export type SosSessionRequest = {
  startedAt: string;
  stepsCompleted: number;
  outcome: SosOutcome;
  tz?: string | null;
  urgeEased?: boolean | null;
};
export type SourceMadhhab = 'both' | 'sunni' | 'shia';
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
export type SyncChangesResponse = {
  /** The sinceRevision of the next request. */
  revision: number;
  hasMore: boolean;
  /** Changes when the database is restored from a backup. */
  syncEpoch: string;
  /** Null when unchanged. */
  profile: ProfileResponse | null;
  streaks: StreakResponse[];
  awards: AwardResponse[];
  checkIns: CheckInResponse[];
  sosSessions: SosSessionResponse[];
  toolSessions: ToolSessionResponse[];
  reminderSettings: ReminderSettingResponse[];
  bookmarks: BookmarkResponse[];
  plans: PlanResponse[];
  lessonCompletions: LessonCompletionResponse[];
  deletedIds: string[];
};
export type ToolSessionRequest = {
  tool: Tool;
  durationSec: number;
  at: string;
  intensityBefore?: number | null;
  intensityAfter?: number | null;
};
export const {
  useSignUpAnonymouslyMutation,
  useSignInWithDeviceTokenMutation,
  useSignInWithEmailMutation,
  useRequestEmailCodeMutation,
  useSignInWithRecoveryCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useReceiveAppStoreNotificationMutation,
  useReceiveGooglePlayNotificationMutation,
  useSubmitReceiptMutation,
  useGetBlockPageQuery,
  useDeleteBlockMutation,
  usePutBookmarkMutation,
  useDeleteBookmarkMutation,
  useListChatMessagesQuery,
  useDeleteChatMessagesMutation,
  useGetChatUsageQuery,
  usePutCheckInMutation,
  useDeleteCheckInMutation,
  useGetCommunitySettingsQuery,
  useUpdateCommunitySettingsMutation,
  useGetEntitlementQuery,
  useGetFeedPageQuery,
  useGetHealthQuery,
  usePutLessonCompletionMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useListDevicesQuery,
  useSignOutOtherDevicesMutation,
  useAttachEmailMutation,
  useExportAccountMutation,
  useImportAccountMutation,
  useCompleteOnboardingMutation,
  usePutPinMutation,
  useDeletePinMutation,
  useCreateRecoveryCodeMutation,
  useCheckRecoveryCodeMutation,
  useGetModerationActionPageQuery,
  useGetBanPageQuery,
  useLiftBanMutation,
  useGetModerationQueuePageQuery,
  useResolveReportMutation,
  useListNotificationsQuery,
  useAcknowledgeNotificationMutation,
  useGetPartnershipQuery,
  useRequestPartnershipMutation,
  useEndPartnershipMutation,
  useSendEncouragementMutation,
  useReportPartnerMutation,
  usePutPlanMutation,
  useDeletePlanMutation,
  useCreatePostMutation,
  useDeletePostMutation,
  useBlockPostAuthorMutation,
  usePutReactionMutation,
  useDeleteReactionMutation,
  useReportPostMutation,
  useGetReadinessQuery,
  usePutRelapseMutation,
  useDeleteRelapseMutation,
  usePutReminderSettingMutation,
  usePutSosSessionMutation,
  useGetSourceQuery,
  useGetSyncChangesMutation,
  usePutToolSessionMutation,
} = injectedRtkApi;

export type SyncUpdateEvent = {
  revision: number;
};
export type ChatSend = {
  text: string;
  /** Repeated on retry; events echo it as `replyToId`. */
  id?: string | null;
};
export type ChatDelta = {
  replyToId: string | null;
  text: string;
  isCrisisGuidance: boolean;
};
export type ChatDone = {
  replyToId: string | null;
  citations: Citation[];
  /** The stored message and its replies, oldest first. */
  messages: ChatMessageRecord[];
};
export type ChatErrorCode = 'invalid_message' | 'onboarding_required' | 'reply_pending' | 'reply_failed';
export type ChatError = {
  replyToId: string | null;
  code: ChatErrorCode;
  message: string;
};
export type ChatLimit = {
  replyToId: string | null;
};
export type PartnerUpdate = {};
export type FeedRemoval = {
  postIds: string[];
};
export type SocketEventPayloads = {
  'sync:update': SyncUpdateEvent;
  'entitlement:update': Entitlement;
  'notification:new': NotificationResponse;
  'chat:send': ChatSend;
  'chat:delta': ChatDelta;
  'chat:done': ChatDone;
  'chat:error': ChatError;
  'chat:limit': ChatLimit;
  'partner:update': PartnerUpdate;
  'feed:new': FeedPost;
  'feed:remove': FeedRemoval;
};
