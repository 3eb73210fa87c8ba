import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { AgeGateScreen } from './age-gate.screen';

const CURRENT_YEAR = new Date().getUTCFullYear();

async function submitYear(yearText: string) {
  const context = await renderComponent(<AgeGateScreen />, { profile: null });
  await userEvent.paste(screen.getByLabelText('Year of birth'), yearText);
  await pressButton('Continue');
  return context;
}

it('says what a year looks like when the text is not one', async () => {
  await submitYear('95');

  expect(await screen.findByRole('alert')).toHaveTextContent(/four digits/);
});

it('admits someone born 18 years ago whose birthday has passed', async () => {
  const { onNavigate } = await submitYear(String(CURRENT_YEAR - 18));

  await pressButton('Yes, I’m 18');

  expect(onNavigate).toHaveBeenCalledWith('SignUp', { birthYear: CURRENT_YEAR - 18 });
});

it('blocks someone born 18 years ago whose birthday is still ahead', async () => {
  const { onNavigate } = await submitYear(String(CURRENT_YEAR - 18));

  await pressButton('Not yet');

  expect(await screen.findByText('Awwab is for ages 18 and over')).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

it('offers crisis help to a blocked minor', async () => {
  await submitYear(String(CURRENT_YEAR - 16));

  expect(await screen.findByRole('link', { name: 'In crisis? Get help' })).toBeOnTheScreen();
});
