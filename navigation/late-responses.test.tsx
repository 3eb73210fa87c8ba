import { fireEventAsync, screen } from '@testing-library/react-native';

import { i18n } from '@/constants/i18n';
import { FakeErrorResponse } from '@/testing/fake-api';
import { pressButton } from '@/testing/press-button';
import { renderApp } from '@/testing/render-app';

import { navigationRef } from './navigation-ref';

/** Returns a handler whose response arrives after the user has opened SOS. */
function respondDuringSos(response: unknown) {
  return () => {
    navigationRef.navigate('Sos');
    return response;
  };
}

it('opens no paywall over SOS', async () => {
  const refusal = new FakeErrorResponse(402, 'premium_required');
  await renderApp('ComposePost', { handlers: { 'POST /posts': respondDuringSos(refusal) } });
  await fireEventAsync.changeText(screen.getByLabelText('Your post'), 'A calm day');

  await pressButton('Post');

  await screen.findByRole('alert', { includeHiddenElements: true });
  expect(navigationRef.getCurrentRoute()?.name).toBe('Sos');
});

it('does not close SOS when an email address has been attached', async () => {
  await renderApp('AttachEmail', {
    params: { link: { email: 'amina@example.com', code: '012345' } },
    handlers: { 'PUT /me/email': respondDuringSos({}) },
  });

  await pressButton(i18n.t('accounts.email.attach'));

  await screen.findByText(i18n.t('accounts.email.attached'));
  expect(navigationRef.getCurrentRoute()?.name).toBe('Sos');
});
