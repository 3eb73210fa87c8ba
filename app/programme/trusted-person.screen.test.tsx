import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectDeviceValue } from '@/store/device-value';
import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { trustedPerson } from '@/store/programme/trusted-person';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { TrustedPersonScreen } from './trusted-person.screen';

async function submitPerson(name: string, phoneNumber: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await fireEventAsync.changeText(screen.getByLabelText('Phone number'), phoneNumber);
  await pressButton('Save');
}

it('gives every control a role and a label', async () => {
  await renderComponent(<TrustedPersonScreen />);
  expectAccessibleControls();
});

it('stores the person on the device and queues nothing for the server', async () => {
  const { store, onGoBack } = await renderComponent(<TrustedPersonScreen />);

  await submitPerson(' Amina ', '+44 7700 900123');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(selectDeviceValue(store.getState(), trustedPerson)).toEqual({
    name: 'Amina',
    phoneNumber: '+447700900123',
  });
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});

it('refuses an incomplete number', async () => {
  await renderComponent(<TrustedPersonScreen />);
  await submitPerson('Amina', '077');
  expect(await screen.findByRole('alert')).toHaveTextContent(/whole number/);
});
