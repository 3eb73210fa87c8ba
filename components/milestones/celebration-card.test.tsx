import { act, screen } from '@testing-library/react-native';

import { enqueueWrite } from '@/store/outbox/enqueue-write';
import { pressButton } from '@/testing/press-button';
import { buildStreak, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { CelebrationCard } from './celebration-card';

function renderCard(streakDays: number) {
  return renderComponent(<CelebrationCard />, {
    records: { streaks: [buildStreak({ startAt: getTimeDaysAgo(streakDays) })] },
  });
}

it('celebrates only the latest milestone of a backdated start', async () => {
  await renderCard(91);
  expect(screen.getByText(/steady/)).toHaveTextContent('Ninety steady days');
});

it.each([0.9, 115])('celebrates nothing on day %d', async (streakDays) => {
  await renderCard(streakDays);
  expect(screen.queryByText(/steady/)).toBeNull();
});

it('opens the certificate', async () => {
  const { onNavigate } = await renderCard(7);
  await pressButton(/^Seven steady days/);
  expect(onNavigate).toHaveBeenCalledWith('Certificate', { days: 7 });
});

it('shows no earlier milestone after a dismissal', async () => {
  await renderCard(7);
  await pressButton('Dismiss milestone');
  expect(screen.queryByText(/steady/)).toBeNull();
});

it('celebrates a milestone again in a new streak', async () => {
  const { store } = await renderCard(3);
  await pressButton('Dismiss milestone');

  const relapse = { id: 'relapse-id', occurredAt: getTimeDaysAgo(1.5), note: null };
  await act(() => store.dispatch(enqueueWrite({ type: 'putRelapse', relapse })));

  expect(screen.getByText('One steady day')).toBeOnTheScreen();
});
