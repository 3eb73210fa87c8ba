import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Partition } from '@/store/records/record-types';
import { buildStreaks } from '@/testing/build-streaks';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { buildCheckIn, buildSosSession, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';
import { waitForListLoad } from '@/testing/wait-for-list-load';

import { JourneyScreen } from './journey.screen';

const getDateDaysAgo = (dayCount: number) => getTimeDaysAgo(dayCount).slice(0, 10);

async function renderJourney(section: 'progress' | 'journal' | 'milestones', overrides: Partition = {}) {
  const records = {
    streaks: buildStreaks([64.5, 23].map(getTimeDaysAgo), 'Up late'),
    checkIns: [
      buildCheckIn(getDateDaysAgo(2), { mood: 2, urge: 8, triggers: ['late_night'] }),
      buildCheckIn(getDateDaysAgo(0), { mood: 5, urge: 1, journal: 'Walked after Fajr' }),
    ],
    sosSessions: [buildSosSession(), buildSosSession({ outcome: 'abandoned' })],
    ...overrides,
  };
  const result = await renderComponent(<JourneyScreen route={{ params: { section } }} />, { records });
  await waitForListLoad();
  return result;
}

const searchJournal = (query: string) =>
  fireEventAsync.changeText(screen.getByLabelText('Search your journal'), query);

it.each(['progress', 'journal', 'milestones'] as const)(
  'gives every control in %s a role and a label',
  async (section) => {
    await renderJourney(section);
    expectAccessibleControls();
  },
);

it('totals progress across streaks', async () => {
  await renderJourney('progress');
  for (const label of ['64 clean days', '41 best streak', '63 of the last 64 days', '1 SOS completed']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('omits the recent total when none of its days is clean', async () => {
  await renderJourney('progress', { streaks: buildStreaks([2.5, 1.25, 1, 0.75, 0].map(getTimeDaysAgo)) });
  expect(screen.queryByText(/^0 of the last/)).not.toBeOnTheScreen();
});

it('gives the chart a text alternative', async () => {
  await renderJourney('progress');
  expect(screen.getByRole('img', { name: /2 of the last 14 days. Average mood 3.5 of 5/ })).toBeOnTheScreen();
});

it('limits the calendar to the months of the journey', async () => {
  await renderJourney('progress', { streaks: buildStreaks([getTimeDaysAgo(0)]) });
  expect(screen.getAllByRole('button', { name: / month$/, disabled: true })).toHaveLength(2);
});

it('opens the relapse that ended a past streak', async () => {
  const streaks = buildStreaks([10.5, 3].map(getTimeDaysAgo), 'Up late');
  const { onNavigate } = await renderJourney('progress', { streaks });
  await pressButton(/^7 days, .*Up late$/);
  expect(onNavigate).toHaveBeenCalledWith('EditRelapse', { relapseId: streaks[1]!.id });
});

it.each([
  ['text', 'fajr', /^Today/],
  ['trigger label', 'late night', /Late night$/],
])('finds an entry by its %s', async (_name, query, expected) => {
  await renderJourney('journal');
  await searchJournal(query);

  await screen.findByRole('heading', { name: '1 entry' });
  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});

it('says when a search matches nothing', async () => {
  await renderJourney('journal');
  await searchJournal('absent');
  expect(await screen.findByRole('heading', { name: 'Nothing matches' })).toBeOnTheScreen();
});

it('lists the months that start-up did not load', async () => {
  const checkIns = [400, 300, 200, 100, 0].map((dayCount) => buildCheckIn(getDateDaysAgo(dayCount)));
  await renderJourney('journal', { checkIns });
  expect(await screen.findByRole('heading', { name: '5 entries' })).toBeOnTheScreen();
});

it('leads from an empty journal to the check-in', async () => {
  const { onNavigate } = await renderJourney('journal', { checkIns: [] });
  await pressButton('Check in now');
  expect(onNavigate).toHaveBeenCalledWith('CheckIn', undefined);
});

it('opens the certificate of a milestone from an earlier streak', async () => {
  const { onNavigate } = await renderJourney('milestones');
  await pressButton(/^30 days, earned/);
  expect(onNavigate).toHaveBeenCalledWith('Certificate', { days: 30 });
});

it('counts down to a locked milestone from the current streak', async () => {
  await renderJourney('milestones');
  expect(screen.getByLabelText('60 days, locked, 37 to go')).toBeOnTheScreen();
});
