import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectStreaks } from '@/store/records/streaks.selectors';
import { buildStreaks } from '@/testing/build-streaks';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { EditRelapseScreen } from './edit-relapse.screen';

const streaks = buildStreaks([40, 5].map(getTimeDaysAgo), 'Up late');

function renderEditor(relapseId = streaks[1]!.id) {
  return renderComponent(<EditRelapseScreen route={{ params: { relapseId } }} />, { records: { streaks } });
}

it('gives every control a role and a label', async () => {
  await renderEditor();
  expectAccessibleControls();
});

it('corrects the time and the note without adding a streak', async () => {
  const { store, onGoBack } = await renderEditor();
  const endAt = getTimeDaysAgo(8);

  await pressButton(/^When/);
  await fireEventAsync.changeText(screen.getByLabelText('When did it happen?'), endAt);
  await fireEventAsync.changeText(screen.getByDisplayValue('Up late'), 'Alone');
  await pressButton('Save');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(selectStreaks(store.getState())).toMatchObject([{ endAt, endNote: 'Alone' }, { startAt: endAt }]);
});

it('joins both streaks when the relapse is removed', async () => {
  const { store, onGoBack } = await renderEditor();

  await pressButton('Remove this slip');
  await pressButton('Remove');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(selectStreaks(store.getState())).toMatchObject([{ startAt: streaks[0]!.startAt, endAt: null }]);
});

it('says when the relapse no longer exists', async () => {
  await renderEditor('removed-id');
  expect(screen.getByRole('heading', { name: 'This slip was removed' })).toBeOnTheScreen();
});
