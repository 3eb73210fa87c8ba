import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { RecoveryCodeSetup } from './recovery-code-setup';

async function confirmCode(typedCode: string) {
  const onConfirmed = jest.fn();
  await renderComponent(<RecoveryCodeSetup message="Reason" onConfirmed={onConfirmed} />, {
    handlers: { 'POST /me/recovery-code': () => ({ recoveryCode: 'AB10-CD23' }) },
  });
  await pressButton('Create a recovery code');
  await pressButton('I’ve saved it');
  await userEvent.paste(screen.getByLabelText('Recovery code'), typedCode);
  await pressButton('Confirm code');
  return onConfirmed;
}

it('accepts the code as it is typed from handwriting', async () => {
  expect(await confirmCode('ablo cd23')).toHaveBeenCalledWith('AB10CD23');
});

it('refuses a wrong copy', async () => {
  const onConfirmed = await confirmCode('AB10-CD24');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t the code/);
  expect(onConfirmed).not.toHaveBeenCalled();
});
