import { randomUUID } from 'node:crypto';

import { createCheckIn, getInstantDaysAgo, TIME_ZONE } from './journal';
import type { Session } from './users';

/** Uploads `dayCount` days of history in which all four kinds of pattern are significant. */
export async function uploadPatternHistory(user: Session, dayCount: number): Promise<void> {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    await createCheckIn(user, daysAgo, {
      mood: 5 - (daysAgo % 4),
      urge: Math.min(5, 1 + Math.floor(daysAgo / 6)) + (daysAgo % 2),
      triggers: ['tiredness', 'scrolling', 'stress', 'boredom'].filter(
        (_, index) => daysAgo % (2 * index + 1) === 0,
      ),
    });
    if (daysAgo % 7 > 1) continue;
    await user.callApi(`PUT /sos-sessions/${randomUUID()}`, {
      startedAt: getInstantDaysAgo(daysAgo, ['23:10', '22:40', '00:20', '23:45'][daysAgo % 5] ?? '15:00'),
      stepsCompleted: 5,
      outcome: 'completed',
      tz: TIME_ZONE,
    });
  }
}
