import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addLocalDays, getLocalDate } from '@/domain/local-date';
import { getDeviceTimeZone } from '@/services/device-calendar';
import { setDeviceValue } from '@/store/device-value';
import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { trustedPerson } from '@/store/programme/trusted-person';
import { selectSosSessions } from '@/store/records/records.selectors';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { grantPremium } from '@/testing/grant-premium';
import { pressButton } from '@/testing/press-button';
import { buildCheckIn, buildPlan } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';
import { skipSeconds } from '@/testing/skip-seconds';

import { SosScreen } from './sos.screen';

it.each([0, 1, 2, 3, 4])('gives every control of step %d a role and a label', async (stepIndex) => {
  await renderComponent(<SosScreen />);
  await pressButton('Next', stepIndex);
  expectAccessibleControls();
});

it('stays on the step when its timer ends', async () => {
  await renderComponent(<SosScreen />);
  await pressButton('Next');

  skipSeconds(25);

  await screen.findByText('Move on when you’re ready');
  expect(screen.getByRole('heading', { name: 'Ground' })).toBeOnTheScreen();
});

it('shows the saved why on Remember', async () => {
  await renderComponent(<SosScreen />, { profile: { whyText: 'For a quiet heart' } });
  await pressButton('Next', 2);
  expect(screen.getByText('For a quiet heart')).toBeOnTheScreen();
});

it('keeps the chosen action after going back', async () => {
  await renderComponent(<SosScreen />);
  await pressButton('Next', 3);
  await fireEventAsync.press(screen.getByRole('radio', { name: /^Take a walk/ }));

  await pressButton('Next');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Take a walk/ })).toBeChecked();
});

it('runs without a session and logs nothing', async () => {
  const { store } = await renderComponent(<SosScreen />, { profile: null });

  await pressButton('Next', 4);

  expect(screen.getByRole('heading', { name: 'Reconnect' })).toBeOnTheScreen();
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});

it('lists the user’s plans before the default actions', async () => {
  await renderComponent(<SosScreen />, { records: { plans: [buildPlan({ action: 'Make tea' })] } });
  await pressButton('Next', 3);
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Make tea, If/);
});

it.each([
  { answers: [true], expectedAction: /^Sit up for dhikr/ },
  { answers: [false, true], expectedAction: /^Sit up for dhikr/ },
  { answers: [true, false], expectedAction: /^Pray two/ },
])(
  'offers $expectedAction when prayersExcused since yesterday is $answers',
  async ({ answers, expectedAction }) => {
    const today = getLocalDate(new Date(), getDeviceTimeZone());
    const checkIns = answers.map((prayersExcused, index) =>
      buildCheckIn(addLocalDays(today, index - 1), { prayersExcused }),
    );
    await renderComponent(<SosScreen />, { profile: { sex: 'woman' }, records: { checkIns } });

    await pressButton('Next', 3);

    expect(screen.getByRole('radio', { name: /^(Pray two|Sit up for dhikr)/ })).toHaveAccessibleName(
      expectedAction,
    );
  },
);

it.each([
  [/^Call Amina/, /^tel:\+447700900123$/],
  [/^Text Amina/, /^sms:\+447700900123[?&]body=Salam/],
])('opens the phone’s own app for %s', async (buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { store } = await renderComponent(<SosScreen />);
  await act(() =>
    store.dispatch(setDeviceValue(trustedPerson, { name: 'Amina', phoneNumber: '+447700900123' })),
  );

  await pressButton('Next', 4);
  await pressButton(buttonName);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
});

describe('when the urge has not eased', () => {
  async function completeRound(answer: string) {
    await pressButton('Next', 4);
    await pressButton('Finish');
    await pressButton(answer);
  }

  const listTools = () => screen.queryAllByRole('button', { name: / · / });

  it('offers a free user only the free tool', async () => {
    await renderComponent(<SosScreen />);
    await completeRound('Not yet');
    expect(listTools()).toEqual([screen.getByRole('button', { name: /^Box breathing/ })]);
  });

  it('offers a premium user all four tools', async () => {
    const { store } = await renderComponent(<SosScreen />);
    await grantPremium(store);
    await completeRound('Not yet');
    expect(listTools()).toHaveLength(4);
  });

  it('offers no tool without a session', async () => {
    await renderComponent(<SosScreen />, { profile: null });
    await completeRound('Not yet');
    expect(listTools()).toHaveLength(0);
  });

  it('logs another round in the same session, with the last answer', async () => {
    const { store } = await renderComponent(<SosScreen />);
    await completeRound('Not yet');

    await pressButton('Another round');
    await completeRound('Yes, it eased');

    await waitFor(() =>
      expect(selectSosSessions(store.getState())).toMatchObject([{ outcome: 'completed', urgeEased: true }]),
    );
  });
});
