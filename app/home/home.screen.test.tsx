import { screen } from '@testing-library/react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { buildStreak, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { HomeScreen } from './home.screen';

function renderHome(streakDays: number) {
  return renderComponent(<HomeScreen />, {
    records: { streaks: [buildStreak({ startAt: getTimeDaysAgo(streakDays) })] },
  });
}

it('gives every control a role and a label', async () => {
  await renderHome(3);
  expectAccessibleControls();
});

it('shows the streak in days and hours', async () => {
  await renderHome(23.5);
  expect(screen.getByRole('img', { name: 'Current streak: 23 days, 12 hours' })).toBeOnTheScreen();
});

it.each([
  [0, 'On the way to day 1'],
  [6, '1 day to day 7'],
  [23, '7 days to day 30'],
  [400, 'Over a year'],
])('on day %d names the next milestone as "%s"', async (streakDays, name) => {
  await renderHome(streakDays);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('lists no zero totals in the weekly review', async () => {
  await renderHome(23);
  expect(screen.getByText('7 of the last 7 days clean')).toBeOnTheScreen();
  expect(screen.queryByText(/0 check-ins/)).not.toBeOnTheScreen();
});
