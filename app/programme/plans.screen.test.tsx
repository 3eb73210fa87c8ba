import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import type { Plan } from '@/store/records/record-types';
import { selectPlans } from '@/store/records/records.selectors';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { buildPlan } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { EditPlanScreen } from './edit-plan.screen';
import { PlansScreen } from './plans.screen';

async function renderEditor(plan?: Plan) {
  const { store } = await renderComponent(
    <EditPlanScreen route={{ params: plan && { planId: plan.id } }} />,
    {
      records: { plans: plan ? [plan] : [] },
    },
  );
  return { getPlans: () => selectPlans(store.getState()) };
}

const selectPreset = (name: string) => fireEventAsync.press(screen.getByRole('radio', { name }));
const selectCustomTrigger = () =>
  fireEventAsync.press(within(screen.getByLabelText('If…')).getByRole('radio', { name: 'My own words' }));

async function typeTrigger(text: string) {
  await selectCustomTrigger();
  await fireEventAsync.changeText(screen.getByLabelText('The situation'), text);
}

it('gives every control of the list a role and a label', async () => {
  await renderComponent(<PlansScreen />, { records: { plans: [buildPlan()] } });
  expectAccessibleControls();
});

it('gives every control of the editor a role and a label', async () => {
  await renderEditor(buildPlan());
  expectAccessibleControls();
});

it('saves a typed trigger with a listed action', async () => {
  const { getPlans } = await renderEditor();

  await typeTrigger('If the house is empty ');
  await selectPreset('Take a walk');
  await pressButton('Save');

  await waitFor(() =>
    expect(getPlans()).toMatchObject([{ trigger: 'the house is empty', action: 'Take a walk' }]),
  );
});

it('edits a plan without creating a second one', async () => {
  const plan = buildPlan();
  const { getPlans } = await renderEditor(plan);

  await pressButton(/^Make wudu/);
  await selectPreset('Leave the room');
  await pressButton('Save');

  await waitFor(() => expect(getPlans()).toEqual([{ ...plan, action: 'Leave the room' }]));
});

it('restores typed text after a preset was selected', async () => {
  await renderEditor();
  await typeTrigger('the house is empty');

  await pressButton('Choose a situation instead');
  await selectPreset('I’m bored');
  await pressButton(/^I’m bored/);
  await selectCustomTrigger();

  expect(screen.getByLabelText('The situation')).toHaveDisplayValue('the house is empty');
});

it('names the missing half of a plan', async () => {
  await renderEditor();
  await selectPreset('I’m bored');
  await pressButton('Save');
  expect(await screen.findAllByText('Choose an action, or write your own.')).not.toHaveLength(0);
});

it('refuses a trigger that the server would reject for its length', async () => {
  const { getPlans } = await renderEditor();
  await typeTrigger('a'.repeat(201));
  await selectPreset('Take a walk');

  await pressButton('Save');

  await screen.findByText('Keep each part to 200 characters.');
  expect(getPlans()).toEqual([]);
});

it('deletes a plan after confirmation', async () => {
  await renderComponent(<PlansScreen />, { records: { plans: [buildPlan()] } });
  await pressButton(/^Delete plan/);
  await pressButton('Delete');
  expect(await screen.findByText('Decide before the moment')).toBeOnTheScreen();
});
