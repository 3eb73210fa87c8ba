import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { TAWBAH_DUA_IDS } from '@/data/featured-sources';
import { getSource } from '@/data/source-catalogue';
import type { Madhhab } from '@/domain/source';
import { selectStreaks } from '@/store/records/streaks.selectors';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { buildStreak, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { RelapseSheet } from './relapse-sheet';

async function renderSheet(madhhab: Madhhab = 'sunni', streakDays = 41) {
  const { store } = await renderComponent(<RelapseSheet isOpen onClose={jest.fn()} />, {
    profile: { madhhab },
    records: { streaks: [buildStreak({ startAt: getTimeDaysAgo(streakDays) })] },
  });
  await screen.findByRole('heading', { name: 'Begin again?' });
  return { getStreaks: () => selectStreaks(store.getState()) };
}

const getNoteField = () => screen.getByLabelText(/^What led up to it/);
const confirmRelapse = () => fireEventAsync.press(screen.getByRole('button', { name: 'Start a new streak' }));

async function chooseTime(time: string) {
  await fireEventAsync.press(screen.getByRole('button', { name: /^When/ }));
  await fireEventAsync.changeText(screen.getByLabelText('When did it happen?'), time);
}

it('gives every control a role and a label', async () => {
  await renderSheet();
  expectAccessibleControls();
});

it.each(['41 clean days', '41 best streak', '3 certificates'])('shows that %s stay', async (label) => {
  await renderSheet();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('counts the best streak only up to a backdated time', async () => {
  await renderSheet();

  await chooseTime(getTimeDaysAgo(0.5));

  expect(screen.getByLabelText('40 best streak')).toBeOnTheScreen();
});

it('shows no zero totals during the first day', async () => {
  await renderSheet('sunni', 0.5);

  expect(screen.getByText(/^The first day is often the hardest/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('0 clean days')).not.toBeOnTheScreen();
});

it('starts the new streak at a backdated time', async () => {
  const { getStreaks } = await renderSheet();
  const occurredAt = getTimeDaysAgo(2);

  await chooseTime(occurredAt);
  await confirmRelapse();

  await screen.findByRole('heading', { name: 'You came back' });
  expect(getStreaks()).toMatchObject([{ endAt: occurredAt }, { startAt: occurredAt, endAt: null }]);
});

it('refuses a time before the first day', async () => {
  await renderSheet();

  await chooseTime(getTimeDaysAgo(50));
  await confirmRelapse();

  expect(await screen.findByRole('alert')).toHaveTextContent(/after your first day/);
});

it('keeps the note when the device cannot store the relapse', async () => {
  await renderSheet();
  await fireEventAsync.changeText(getNoteField(), 'Up late again');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await confirmRelapse();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(getNoteField()).toHaveDisplayValue('Up late again');
});

it.each(['sunni', 'shia'] as const)('offers the %s tawbah dua afterwards', async (madhhab) => {
  await renderSheet(madhhab);
  await confirmRelapse();
  expect(await screen.findByText(getSource(TAWBAH_DUA_IDS[madhhab]).translation)).toBeOnTheScreen();
});
