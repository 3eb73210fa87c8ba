import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { CheckInRow } from '@/components/check-in/check-in-row';
import { getLocalDate } from '@/domain/local-date';
import { selectHasCheckInDraft } from '@/store/journal/check-in-draft';
import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { selectCheckIns } from '@/store/records/records.selectors';
import { type TestStoreOptions, waitForQueuedTasks } from '@/testing/create-test-store';
import { dragSlider } from '@/testing/drag-slider';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { buildCheckIn } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { CheckInScreen } from './check-in.screen';

const getToday = (timeZone = 'UTC') => getLocalDate(new Date(), timeZone);
const chooseOption = (name: string) => fireEventAsync.press(screen.getByRole('radio', { name }));
const toggleChip = (name: string) => fireEventAsync.press(screen.getByRole('checkbox', { name }));
const typeJournal = (text: string) => fireEventAsync.changeText(screen.getByLabelText('Journal'), text);

async function renderCheckIn(options?: TestStoreOptions) {
  const { store, onGoBack } = await renderComponent(<CheckInScreen />, options);
  async function saveCheckIn() {
    await pressButton('Save check-in');
    await waitFor(() => expect(onGoBack).toHaveBeenCalled());
    return selectCheckIns(store.getState());
  }
  return { store, saveCheckIn };
}

function renderStoredCheckIn(journal: string | null = null) {
  return renderCheckIn({ records: { checkIns: [buildCheckIn(getToday(), { journal })] } });
}

async function addTrigger(text: string) {
  await pressButton('Add your own trigger');
  await fireEventAsync.changeText(await screen.findByLabelText('Trigger'), text);
  await pressButton('Add trigger');
}

it('gives every control a role and a label', async () => {
  await renderCheckIn({ profile: { sex: 'woman' } });
  expectAccessibleControls();
});

it('saves every answer in five taps', async () => {
  const { saveCheckIn } = await renderCheckIn();

  await chooseOption('Good');
  await dragSlider(3);
  await toggleChip('Late night');
  await chooseOption('0');

  expect(await saveCheckIn()).toMatchObject([
    { localDate: getToday(), mood: 4, urge: 3, triggers: ['late_night'], prayersKept: 0, journal: null },
  ]);
});

it('asks for mood and prayers instead of assuming them', async () => {
  const { store } = await renderCheckIn();
  await pressButton('Save check-in');

  expect(await screen.findAllByRole('alert')).toHaveLength(2);
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});

it('lets a woman mark prayers as excused', async () => {
  const { saveCheckIn } = await renderCheckIn({ profile: { sex: 'woman' } });
  await chooseOption('Okay');
  await toggleChip('Excused today');
  expect(await saveCheckIn()).toMatchObject([{ prayersExcused: true }]);
});

it('does not offer excused prayers to a man', async () => {
  await renderCheckIn();
  expect(screen.queryByRole('checkbox', { name: 'Excused today' })).toBeNull();
});

it.each([
  ['  Exam   week ', 'Exam week'],
  ['LATE night', 'late_night'],
])('stores the typed trigger "%s" as "%s"', async (text, expected) => {
  const { saveCheckIn } = await renderStoredCheckIn();
  await addTrigger(text);
  expect(await saveCheckIn()).toMatchObject([{ triggers: [expected] }]);
});

it.each([
  ['  ', 'Type a word or two.'],
  ['x'.repeat(31), '1 character too long'],
])('explains why the trigger "%s" is refused', async (text, expected) => {
  await renderCheckIn();
  await addTrigger(text);
  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('counts an emoji as one character', async () => {
  const { saveCheckIn } = await renderStoredCheckIn();
  const journal = '🌙ص'.repeat(1000);
  await typeJournal(journal);
  expect(await saveCheckIn()).toMatchObject([{ journal }]);
});

it('refuses 2,001 characters without truncating them', async () => {
  const { store } = await renderStoredCheckIn();
  await typeJournal('x'.repeat(2001));
  await pressButton('Save check-in');

  await screen.findByText('Shorten your journal text first.');
  expect(screen.getByLabelText('Journal')).toHaveDisplayValue('x'.repeat(2001));
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});

it('saves an edit of a merged journal over 2,000 characters', async () => {
  const previousJournal = 'x'.repeat(3500);
  const { store, saveCheckIn } = await renderStoredCheckIn(previousJournal);
  await typeJournal(`${previousJournal} more`);
  await saveCheckIn();

  expect(selectUnconfirmedWrites(store.getState())).toMatchObject([
    { previousJournal, checkIn: { journal: `${previousJournal} more` } },
  ]);
});

it('reopens the earlier date after a flight west and creates no duplicate', async () => {
  const earlier = buildCheckIn(getToday('Pacific/Pago_Pago'));
  const later = buildCheckIn(getToday('Pacific/Kiritimati'));
  setDeviceCalendar({ timeZone: 'Pacific/Pago_Pago' });
  const { saveCheckIn } = await renderCheckIn({ records: { checkIns: [earlier, later] } });

  await chooseOption('Light');

  expect(await saveCheckIn()).toMatchObject([{ id: earlier.id, mood: 5, tz: 'Pacific/Pago_Pago' }, later]);
});

it('keeps the draft when the device cannot store the check-in', async () => {
  const { store } = await renderStoredCheckIn();
  await typeJournal('A hard evening');
  await waitForQueuedTasks(store);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Save check-in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(selectHasCheckInDraft(store.getState(), getToday())).toBe(true);
});

it('shows on Home whether today is empty, drafted or saved', async () => {
  await renderComponent(
    <>
      <CheckInRow />
      <CheckInScreen />
    </>,
  );
  expect(screen.getByRole('button', { name: /About a minute/ })).toBeOnTheScreen();

  await chooseOption('Low');
  await chooseOption('5');
  expect(screen.getByRole('button', { name: /Not saved yet/ })).toBeOnTheScreen();

  await pressButton('Save check-in');
  expect(await screen.findByRole('button', { name: /Done/ })).toBeOnTheScreen();
});
