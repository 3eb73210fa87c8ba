import { screen } from '@testing-library/react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { buildCheckIn, buildPlan, buildSosSession, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { PatternsScreen } from './patterns.screen';

const LATE_HOURS = [22, 23, 23, 0, 0];

function buildSessions(hours: number[]) {
  return hours.map((hour, index) => {
    const startedAt = new Date(new Date(getTimeDaysAgo(index + 1)).setUTCHours(hour)).toISOString();
    return buildSosSession({ startedAt, tz: 'UTC' });
  });
}

const renderPatterns = (hours: number[]) =>
  renderComponent(<PatternsScreen />, { records: { sosSessions: buildSessions(hours) } });

it('gives every control a role and a label', async () => {
  await renderPatterns(LATE_HOURS);
  expectAccessibleControls();
});

it('shows the empty state with four events', async () => {
  await renderPatterns(LATE_HOURS.slice(1));
  expect(screen.getByRole('heading', { name: 'Too early to say' })).toBeOnTheScreen();
});

it('states the hardest hours with their counts', async () => {
  await renderPatterns([...LATE_HOURS, 23, 12]);
  expect(screen.getByText(/^6 of 7 SOS starts came between (10\spm|22:00) and/i)).toBeOnTheScreen();
});

it('suggests no plan when the events are spread over the day', async () => {
  await renderPatterns([1, 6, 11, 16, 21]);
  expect(screen.getByRole('heading', { name: 'No time of day stands out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to my plan' })).toBeNull();
});

it('shows the user’s own plan for the pattern instead of a suggestion', async () => {
  const plans = [buildPlan({ trigger: 'I’m awake late at night', action: 'Read on the sofa' })];
  await renderComponent(<PatternsScreen />, { records: { sosSessions: buildSessions(LATE_HOURS), plans } });
  expect(screen.getByText('Read on the sofa')).toBeOnTheScreen();
});

it('suggests a plan once when two patterns yield it', async () => {
  const checkIns = [1, 2, 3, 4, 5, 6].map((dayCount) =>
    buildCheckIn(getTimeDaysAgo(dayCount).slice(0, 10), { triggers: ['late_night'] }),
  );
  await renderComponent(<PatternsScreen />, {
    records: { sosSessions: buildSessions(LATE_HOURS), checkIns },
  });
  expect(screen.getByRole('heading', { name: '“Late night” comes up most' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Add to my plan' })).toHaveLength(1);
});
