import type { MilestoneAward } from '@/domain/milestones';
import type { AsrMethod, CalcMethod, PrayerAdjustments, ReminderSetting } from '@/domain/prayer-settings';
import type { Streak } from '@/domain/streaks';

export type { ReminderSetting };

export interface Profile {
  id: string;
  alias: string;
  sex: 'man' | 'woman';
  madhhab: 'sunni' | 'shia';
  role: 'member' | 'moderator';
  birthYear: number;
  calcMethod: CalcMethod;
  asrMethod: AsrMethod;
  prayerAdjustments: PrayerAdjustments;
  lat: number | null;
  lng: number | null;
  city: string | null;
  tz: string;
  whyText: string | null;
  checkInReminderTime: string | null;
  hardestHourReminderTime: string | null;
  hasEmail: boolean;
  hasRecoveryCode: boolean;
  isOnboarded: boolean;
  createdAt: string;
}

export type Account = Profile;
export type ProfileChanges = Partial<Profile>;

export interface CheckIn {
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
}

export interface SosSession {
  id: string;
  startedAt: string;
  stepsCompleted: number;
  outcome: 'completed' | 'abandoned';
  tz: string | null;
  urgeEased: boolean | null;
}

export interface ToolSession {
  id: string;
  tool: 'box' | 'surf' | 'grounding' | 'distance';
  durationSec: number;
  at: string;
  intensityBefore: number | null;
  intensityAfter: number | null;
}

export interface Bookmark {
  sourceId: string;
}

export interface Plan {
  id: string;
  trigger: string;
  action: string;
  createdAt: string;
}

export interface LessonCompletion {
  lessonId: string;
  completedAt: string;
}

type Stored<Item> = Item & { id: string };

export interface RecordByCollection {
  streaks: Streak;
  awards: Stored<MilestoneAward>;
  checkIns: CheckIn;
  sosSessions: SosSession;
  toolSessions: ToolSession;
  reminderSettings: Stored<ReminderSetting>;
  bookmarks: Stored<Bookmark>;
  plans: Plan;
  lessonCompletions: Stored<LessonCompletion>;
}

export type CollectionName = keyof RecordByCollection;

/** One value in device storage: a month of history, a month of streaks, or the preferences. */
export type Partition = { [Name in CollectionName]?: RecordByCollection[Name][] };
export type Partitions = Record<string, Partition>;

export interface SyncCheckpoint {
  account: Account | null;
  revision: number;
  syncEpoch: string;
}

export interface SyncChanges extends Required<Partition> {
  profile: Account | null;
  revision: number;
  syncEpoch: string;
  hasMore: boolean;
  deletedIds: string[];
}
