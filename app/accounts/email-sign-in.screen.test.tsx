import { screen } from '@testing-library/react-native';

import { enterPin, WRONG_PIN } from '@/testing/app-lock';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { createNetworkError, FakeErrorResponse } from '@/testing/fake-api';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { EmailSignInScreen } from './email-sign-in.screen';

async function renderPinStep(pinResponse?: Error) {
  const link = { email: 'amina@example.com', code: '123456' };
  await renderComponent(<EmailSignInScreen route={{ params: { link } }} />, {
    profile: null,
    handlers: {
      'POST /auth/email': ({ body }) => (body.pin ? pinResponse : new FakeErrorResponse(422, 'pin_required')),
    },
  });
  await pressButton('Sign in');
  await screen.findByRole('heading', { name: 'Enter your PIN' });
}

it('names every control of the PIN step', async () => {
  await renderPinStep();

  expectAccessibleControls();
});

it.each([
  [new FakeErrorResponse(422, 'invalid_pin'), /That isn’t the PIN/],
  [createNetworkError(), /Check your connection/],
])('explains the failure %s at the PIN step', async (error, expectedMessage) => {
  await renderPinStep(error);

  await enterPin(WRONG_PIN);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('offers a new code when the code expires at the PIN step', async () => {
  await renderPinStep(new FakeErrorResponse(422, 'invalid_code'));

  await enterPin(WRONG_PIN);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
