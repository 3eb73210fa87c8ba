import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getSource } from '@/data/source-catalogue';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { SourceScreen } from './source.screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const renderSource = (sourceId: string) => renderComponent(<SourceScreen route={{ params: { sourceId } }} />);

it('shows a dua’s text, citation and grading', async () => {
  await renderSource('tirmidhi-3522');

  for (const text of [
    getSource('tirmidhi-3522').arabic,
    'Yā muqallibal-qulūb, thabbit qalbī ‘alā dīnik.',
    'O Turner of hearts, keep my heart firm upon Your religion.',
    'Awwab’s rendering of the meaning',
    'Jami‘ at-Tirmidhi, Book of Supplications, hadith 3522 (excerpt)',
    'Sahih (al-Albani)',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('says when a grade is disputed', async () => {
  await renderSource('tirmidhi-2499');

  expect(screen.getByText(/The grade is disputed/)).toBeOnTheScreen();
});

it('says when a narration has no grade', async () => {
  await renderSource('nahj-saying-87');

  expect(screen.getByText(/No grade is given/)).toBeOnTheScreen();
});

it('shows no grading for an ayah', async () => {
  await renderSource('quran-39-53');

  expect(screen.queryByText('Grading')).toBeNull();
});

it('copies the text with its citation', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);
  await renderSource('quran-39-53');

  fireEvent.press(screen.getByRole('button', { name: 'Copy with citation' }));

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Merciful\."\n\nQuran, Surah Az-Zumar 39:53$/),
  );
});

it('suggests an update for a source that the app does not bundle', async () => {
  await renderSource('bukhari-1');

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

it('offers no bookmark without a session', async () => {
  await renderComponent(<SourceScreen route={{ params: { sourceId: 'quran-39-53' } }} />, { profile: null });

  expect(screen.queryByRole('button', { name: /^Bookmark/ })).toBeNull();
});

it('gives every control a role and a label', async () => {
  await renderSource('quran-39-53');

  expectAccessibleControls();
});
