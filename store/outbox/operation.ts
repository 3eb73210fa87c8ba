import type { Relapse } from '@/domain/streak-history';

import type {
  CheckIn,
  LessonCompletion,
  Plan,
  ProfileChanges,
  ReminderSetting,
  SosSession,
  ToolSession,
} from '../records/record-types';

export type Write =
  | { type: 'updateProfile'; changes: ProfileChanges }
  | { type: 'putPin'; pinHash: string }
  | { type: 'deletePin' }
  | { type: 'correctStreakStart'; startAt: string }
  | { type: 'putRelapse'; relapse: Relapse }
  | { type: 'deleteRelapse'; id: string }
  /** `previousJournal` is the text that the editor opened with. The server keeps any other text it holds. */
  | { type: 'putCheckIn'; checkIn: CheckIn; previousJournal: string | null }
  | { type: 'deleteCheckIn'; id: string; localDate: string }
  | { type: 'putSosSession'; session: SosSession }
  | { type: 'putToolSession'; session: ToolSession }
  | { type: 'putReminderSetting'; setting: ReminderSetting }
  | { type: 'putBookmark'; sourceId: string }
  | { type: 'deleteBookmark'; sourceId: string }
  | { type: 'putPlan'; plan: Plan }
  | { type: 'deletePlan'; id: string }
  | { type: 'putLessonCompletion'; completion: LessonCompletion };

export interface Operation {
  /** Sent as the `Idempotency-Key` header. */
  id: string;
  sequence: number;
  createdAt: string;
  write: Write;
  /** The API's error code once the operation is in the dead-letter queue. */
  rejectionCode: string | null;
}

/** Returns what the user typed in `write`, or an empty string. */
export function getTypedText(write: Write): string {
  switch (write.type) {
    case 'updateProfile':
      return [write.changes.alias, write.changes.whyText].filter(Boolean).join('\n');
    case 'putRelapse':
      return write.relapse.note ?? '';
    case 'putCheckIn':
      return write.checkIn.journal ?? '';
    case 'putPlan':
      return `${write.plan.trigger}\n${write.plan.action}`;
    default:
      return '';
  }
}
