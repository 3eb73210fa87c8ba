import type {
  BookmarkResponse,
  LessonCompletionResponse,
  ProfileChangesRequest,
  ProfileResponse,
  Sex,
  SyncChangesResponse,
} from '@/api/endpoints.generated';

export type {
  CheckInResponse as CheckIn,
  PlanResponse as Plan,
  SosSessionResponse as SosSession,
  ToolSessionResponse as ToolSession,
} from '@/api/endpoints.generated';
export type { ReminderSetting } from '@/domain/prayer-settings';

export type Bookmark = Pick<BookmarkResponse, 'sourceId'>;
export type LessonCompletion = Omit<LessonCompletionResponse, 'id'>;

export type Account = ProfileResponse;
/** An account that has completed onboarding. */
export type Profile = Account & { alias: string; sex: Sex };
export type ProfileChanges = Omit<ProfileChangesRequest, 'streakStartAt'>;

export type SyncChanges = SyncChangesResponse;
export type CollectionName = Exclude<
  keyof SyncChanges,
  'revision' | 'hasMore' | 'syncEpoch' | 'profile' | 'deletedIds'
>;
export type RecordByCollection = { [Name in CollectionName]: SyncChanges[Name][number] };

/** One value in device storage: a month of history, a month of streaks, or the preferences. */
export type Partition = { [Name in CollectionName]?: RecordByCollection[Name][] };
export type Partitions = Record<string, Partition>;

export interface SyncCheckpoint {
  account: Account | null;
  revision: number;
  syncEpoch: string;
}
