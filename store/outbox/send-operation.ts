import { baseApi } from '@/api/base-api';
import type { ApiRequest } from '@/api/base-query';

import type { AppThunk } from '../store-types';
import type { Operation } from './operation';

function buildRequest({ write, createdAt }: Operation): ApiRequest {
  switch (write.type) {
    case 'updateProfile':
      return { method: 'PATCH', url: '/me', body: write.changes };
    case 'correctStreakStart':
      return { method: 'PATCH', url: '/me', body: { streakStartAt: write.startAt } };
    case 'putRelapse':
      return {
        method: 'PUT',
        url: `/relapses/${write.relapse.id}`,
        body: { ...write.relapse, loggedAt: createdAt },
      };
    case 'deleteRelapse':
      return { method: 'DELETE', url: `/relapses/${write.id}` };
    case 'putCheckIn':
      return {
        method: 'PUT',
        url: `/check-ins/${write.checkIn.localDate}`,
        body: { ...write.checkIn, previousJournal: write.previousJournal },
      };
    case 'deleteCheckIn':
      return { method: 'DELETE', url: `/check-ins/${write.localDate}` };
    case 'putSosSession':
      return { method: 'PUT', url: `/sos-sessions/${write.session.id}`, body: write.session };
    case 'putToolSession':
      return { method: 'PUT', url: `/tool-sessions/${write.session.id}`, body: write.session };
    case 'putReminderSetting':
      return { method: 'PUT', url: `/reminder-settings/${write.setting.prayer}`, body: write.setting };
    case 'putBookmark':
      return { method: 'PUT', url: `/bookmarks/${write.sourceId}` };
    case 'deleteBookmark':
      return { method: 'DELETE', url: `/bookmarks/${write.sourceId}` };
    case 'putPlan':
      return { method: 'PUT', url: `/plans/${write.plan.id}`, body: write.plan };
    case 'deletePlan':
      return { method: 'DELETE', url: `/plans/${write.id}` };
    case 'putLessonCompletion':
      return {
        method: 'PUT',
        url: `/lesson-completions/${write.completion.lessonId}`,
        body: write.completion,
      };
  }
}

const outboxApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendOperation: build.mutation<unknown, Operation>({
      query: (operation) => ({ ...buildRequest(operation), headers: { 'Idempotency-Key': operation.id } }),
    }),
  }),
});

export function sendOperation(operation: Operation): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    dispatch(outboxApi.endpoints.sendOperation.initiate(operation, { track: false })).unwrap();
}
