import { generatedApi } from '@/api/endpoints.generated';

import { callEndpoint } from '../call-endpoint';
import type { AppThunk } from '../store-types';
import type { Operation } from './operation';

const { endpoints } = generatedApi;

export function sendOperation({ id, write, createdAt }: Operation): AppThunk<Promise<unknown>> {
  const send: typeof callEndpoint = (endpoint, argument) =>
    callEndpoint(endpoint, { ...argument, 'Idempotency-Key': id });

  switch (write.type) {
    case 'updateProfile':
      return send(endpoints.updateProfile, { profileChangesRequest: write.changes });
    case 'putPin':
      return send(endpoints.putPin, { pinRequest: { pinHash: write.pinHash } });
    case 'deletePin':
      return send(endpoints.deletePin, {});
    case 'correctStreakStart':
      return send(endpoints.updateProfile, { profileChangesRequest: { streakStartAt: write.startAt } });
    case 'putRelapse':
      return send(endpoints.putRelapse, {
        id: write.relapse.id,
        relapseRequest: { ...write.relapse, loggedAt: createdAt },
      });
    case 'deleteRelapse':
      return send(endpoints.deleteRelapse, { id: write.id });
    case 'putCheckIn':
      return send(endpoints.putCheckIn, {
        localDate: write.checkIn.localDate,
        checkInRequest: { ...write.checkIn, previousJournal: write.previousJournal },
      });
    case 'deleteCheckIn':
      return send(endpoints.deleteCheckIn, { localDate: write.localDate, id: write.id });
    case 'putSosSession':
      return send(endpoints.putSosSession, { id: write.session.id, sosSessionRequest: write.session });
    case 'putToolSession':
      return send(endpoints.putToolSession, { id: write.session.id, toolSessionRequest: write.session });
    case 'putReminderSetting':
      return send(endpoints.putReminderSetting, {
        prayer: write.setting.prayer,
        reminderSettingRequest: write.setting,
      });
    case 'putBookmark':
      return send(endpoints.putBookmark, { sourceId: write.sourceId });
    case 'deleteBookmark':
      return send(endpoints.deleteBookmark, { sourceId: write.sourceId });
    case 'putPlan':
      return send(endpoints.putPlan, { id: write.plan.id, planRequest: write.plan });
    case 'deletePlan':
      return send(endpoints.deletePlan, { id: write.id });
    case 'putLessonCompletion':
      return send(endpoints.putLessonCompletion, {
        lessonId: write.completion.lessonId,
        lessonCompletionRequest: write.completion,
      });
  }
}
