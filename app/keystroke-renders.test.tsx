import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildStreaks } from '@/testing/build-streaks';
import { waitForQueuedTasks } from '@/testing/create-test-store';
import { pressButton } from '@/testing/press-button';
import { buildCheckIn, buildPlan, getTimeDaysAgo } from '@/testing/record-builders';
import { recordRenders } from '@/testing/record-renders';
import { renderApp } from '@/testing/render-app';

interface FormCase extends NonNullable<Parameters<typeof renderApp>[1]> {
  route: string;
  field: string | RegExp;
  /** The button that opens the field's sheet. */
  opener?: string | RegExp;
  /** The buttons that are part of the field. */
  fieldButtons?: string[];
}

const records = {
  streaks: buildStreaks([9, 2].map(getTimeDaysAgo)),
  checkIns: [buildCheckIn('2026-06-15')],
  plans: [buildPlan()],
};
const relapseId = records.streaks[1]!.id;
const listRenders = recordRenders();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each<FormCase>([
  { route: 'AgeGate', profile: null, field: 'Year of birth' },
  {
    route: 'Onboarding',
    profile: { isOnboarded: false },
    field: 'Alias',
    fieldButtons: ['Suggest another alias'],
  },
  { route: 'EditAlias', field: 'Alias', fieldButtons: ['Suggest another alias'] },
  { route: 'EditWhy', field: 'Your why' },
  { route: 'Home', opener: 'I slipped', field: /^What led up to it/ },
  { route: 'EditRelapse', params: { relapseId }, field: /^What led up to it/ },
  { route: 'RelapseReview', params: { relapseId }, field: /^In your own words/ },
  { route: 'CheckIn', field: 'Journal' },
  { route: 'CheckIn', opener: 'Add your own trigger', field: 'Trigger' },
  {
    route: 'EditPlan',
    params: { planId: records.plans[0]!.id },
    field: 'The situation',
    fieldButtons: ['Choose a situation instead'],
  },
  { route: 'TrustedPerson', field: 'Name' },
  { route: 'ComposePost', field: 'Your post' },
  { route: 'Companion', field: 'Message Rafiq', fieldButtons: ['Send'] },
  { route: 'Library', field: 'Search a word or reference', fieldButtons: ['Clear search'] },
  {
    route: 'Journey',
    params: { section: 'journal' },
    field: 'Search your journal',
    fieldButtons: ['Clear search'],
  },
  {
    route: 'PrayerSettings',
    opener: /Birmingham/,
    field: 'Search for a city',
    fieldButtons: ['Clear search'],
  },
])(
  're-renders only $field for a keystroke on $route',
  async ({ route, field, opener, fieldButtons = [], ...options }) => {
    const { store } = await renderApp(route, { records, ...options });
    if (opener) await pressButton(opener);
    const input = await screen.findByLabelText(field);
    // The first change also enables Save.
    await fireEventAsync.changeText(input, 'abc');
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    const { controlLabels } = await listRenders(() => fireEventAsync.changeText(input, 'abcd'));

    expect(new Set(controlLabels)).toEqual(new Set([input.props['aria-label'], ...fieldButtons]));
    await act(() => waitForQueuedTasks(store));
  },
);
