import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { TestStoreOptions } from '@/testing/create-test-store';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';
import { waitForListLoad } from '@/testing/wait-for-list-load';

import { LibraryScreen } from './library.screen';

const FIRST_CARD = { name: /^Az-Zumar 39:53/ };

async function renderLibrary(options?: TestStoreOptions) {
  const result = await renderComponent(<LibraryScreen />, options);
  await waitForListLoad();
  return result;
}

const typeQuery = (query: string) =>
  fireEvent.changeText(screen.getByLabelText('Search a word or reference'), query);

it('starts with the member’s madhhab', async () => {
  await renderLibrary({ profile: { madhhab: 'shia' } });

  expect(screen.getByRole('button', { name: 'Filters: All kinds · Shia' })).toBeOnTheScreen();
});

it('shows typed text before the search runs', async () => {
  await renderLibrary();

  typeQuery('13:28');

  expect(screen.getByDisplayValue('13:28')).toBeOnTheScreen();
  expect(screen.getByRole('button', FIRST_CARD)).toBeOnTheScreen();
  expect(await screen.findByText('1 source')).toBeOnTheScreen();
});

it('offers the matches that a filter hides', async () => {
  await renderLibrary({ profile: { madhhab: 'shia' } });

  typeQuery('bukhari 6306');
  fireEvent.press(await screen.findByRole('button', { name: 'Show all matches' }));

  expect(await screen.findByRole('button', { name: /^Bukhari 6306/ })).toBeOnTheScreen();
});

it('clears a query that found nothing', async () => {
  await renderLibrary();

  typeQuery('pizza');
  fireEvent.press(await screen.findByRole('button', { name: 'Reset search' }));

  expect(await screen.findByRole('button', FIRST_CARD)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('pizza')).toBeNull();
});

it('opens a source from its card', async () => {
  const { onNavigate } = await renderLibrary();

  fireEvent.press(screen.getByRole('button', FIRST_CARD));

  expect(onNavigate).toHaveBeenCalledWith('Source', { sourceId: 'quran-39-53' });
});

it('explains bookmarks when there are none', async () => {
  await renderLibrary();

  fireEvent.press(screen.getByRole('radio', { name: 'Saved' }));

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('reports a bookmark that could not be stored', async () => {
  await renderLibrary();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('The disk is full'));

  fireEvent.press(screen.getByRole('button', { name: 'Bookmark Az-Zumar 39:53' }));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('gives every control a role and a label', async () => {
  await renderLibrary();

  expectAccessibleControls();
});
