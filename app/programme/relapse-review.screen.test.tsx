import { fireEventAsync, screen } from '@testing-library/react-native';

import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import type { Plan } from '@/store/records/record-types';
import { selectPlans } from '@/store/records/records.selectors';
import { selectStreaks } from '@/store/records/streaks.selectors';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { buildPlan, buildStreak, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { RelapseReviewScreen } from './relapse-review.screen';

function renderReview(plans: Plan[] = []) {
  const openStreak = buildStreak();
  const endedStreak = buildStreak({
    startAt: getTimeDaysAgo(9),
    endAt: openStreak.startAt,
    endNote: 'Long shift',
  });
  return renderComponent(<RelapseReviewScreen route={{ params: { relapseId: openStreak.id } }} />, {
    records: { streaks: [endedStreak, openStreak], plans },
  });
}

const selectOption = async (name: string) => fireEventAsync.press(await screen.findByRole('radio', { name }));

describe.each([0, 1, 2])('step %d', (stepIndex) => {
  beforeEach(async () => {
    await renderReview();
    await pressButton('Skip', stepIndex);
  });

  it('gives every control a role and a label', () => expectAccessibleControls());

  it('links to crisis help', () => {
    expect(screen.getByRole('link', { name: /help/i })).toBeOnTheScreen();
  });
});

it('reaches the next prayer and saves nothing when both questions are skipped', async () => {
  const { store } = await renderReview();

  await pressButton('Skip', 2);

  expect(screen.getByText(/^(Fajr|Dhuhr|Asr|Maghrib|Isha) \d/)).toBeOnTheScreen();
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});

it('adds the trigger to the existing note', async () => {
  const { store } = await renderReview();

  await selectOption('Stress');
  await pressButton('Next');

  await screen.findByRole('heading', { name: 'One change' });
  expect(selectStreaks(store.getState())[0]?.endNote).toBe('Stress\nLong shift');
});

it('revises the existing plan for the trigger', async () => {
  const plan = buildPlan({ trigger: 'I feel stressed' });
  const { store } = await renderReview([plan]);
  await selectOption('Stress');
  await pressButton('Next');

  await pressButton(/^Make wudu/);
  await selectOption('Take a walk');
  await pressButton('Save to my plan');

  await screen.findByRole('heading', { name: 'Your next step' });
  expect(selectPlans(store.getState())).toEqual([{ ...plan, action: 'Take a walk' }]);
});

it('asks before skipping a step with typed text', async () => {
  await renderReview();
  await fireEventAsync.changeText(screen.getByLabelText(/^In your own words/), 'An argument at dinner');
  await pressButton('Skip');
  expect(await screen.findByRole('heading', { name: 'Skip without saving?' })).toBeOnTheScreen();
});
