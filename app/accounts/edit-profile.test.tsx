import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_WHY_LENGTH } from '@/domain/profile-fields';
import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { selectProfile } from '@/store/records/profile.selectors';
import { pressButton } from '@/testing/press-button';
import { buildStreak, getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { EditAliasScreen } from './edit-alias.screen';
import { EditStartDateScreen } from './edit-start-date.screen';
import { EditWhyScreen } from './edit-why.screen';

async function saveText(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await pressButton('Save');
}

it('saves a trimmed alias without a network and goes back', async () => {
  const { store, onGoBack } = await renderComponent(<EditAliasScreen />);

  await saveText('Alias', '  نور الفجر ');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(selectProfile(store.getState())?.alias).toBe('نور الفجر');
});

it('keeps the text and shows an error when storage refuses the write', async () => {
  await renderComponent(<EditWhyScreen />);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

  await saveText('Your why', 'For my family');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByLabelText('Your why')).toHaveDisplayValue('For my family');
});

it('does not save a why that is too long', async () => {
  const { store } = await renderComponent(<EditWhyScreen />);

  await saveText('Your why', 'a'.repeat(MAX_WHY_LENGTH + 1));

  expect(screen.getByRole('alert')).toHaveTextContent('1 character too long');
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});

it('does not move the start date past the first relapse', async () => {
  const relapseAt = getTimeDaysAgo(5);
  const streaks = [
    buildStreak({ startAt: getTimeDaysAgo(10), endAt: relapseAt }),
    buildStreak({ startAt: relapseAt }),
  ];
  const { store } = await renderComponent(<EditStartDateScreen />, { records: { streaks } });
  await userEvent.press(screen.getByRole('button', { name: /^Start date, / }));

  await saveText('Start date', getTimeDaysAgo(2));

  expect(screen.getByRole('alert')).toHaveTextContent(/before your first streak ended/);
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});
