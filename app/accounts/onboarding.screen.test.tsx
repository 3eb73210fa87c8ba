import { screen, userEvent } from '@testing-library/react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { OnboardingScreen } from './onboarding.screen';

function renderOnboarding() {
  return renderComponent(<OnboardingScreen />, { profile: { isOnboarded: false } });
}

async function chooseOptions(...names: string[]) {
  for (const name of names) await userEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Continue');
}

it('suggests an alias', async () => {
  await renderOnboarding();

  expect(screen.getByLabelText('Alias')).toHaveDisplayValue(/^\w{3,20}$/);
});

it('assumes no madhhab', async () => {
  await renderOnboarding();

  await chooseOptions('Woman');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose Sunni or Shia.');
});

it('refuses an alias that is too short', async () => {
  await renderOnboarding();
  await userEvent.paste(screen.getByLabelText('Alias'), 'ab ');

  await chooseOptions('Woman', 'Shia');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 3 to 20 characters.');
});

it('collapses a completed step to its summary', async () => {
  await renderOnboarding();
  await userEvent.paste(screen.getByLabelText('Alias'), ' صابرة ');

  await chooseOptions('Woman', 'Shia');

  expect(await screen.findByRole('button', { name: 'About you, صابرة · Woman · Shia' })).toBeCollapsed();
});

it('does not leave the prayer step without a location', async () => {
  await renderOnboarding();
  await chooseOptions('Man', 'Sunni');

  await chooseOptions();

  expect(screen.getByRole('button', { name: /^Where you pray/ })).toBeExpanded();
});

it('gives every control a role and a label', async () => {
  await renderOnboarding();

  expectAccessibleControls();
});
