import { fireEvent, screen } from '@testing-library/react-native';

import { buildModerationCase, buildPage } from '@/testing/community-builders';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { FakeErrorResponse } from '@/testing/fake-api';
import { renderComponent } from '@/testing/render-component';

import { ModerationScreen } from './moderation.screen';

async function renderQueue(cases = [buildModerationCase()]) {
  const result = await renderComponent(<ModerationScreen />, {
    handlers: { 'GET /moderation/reports': () => buildPage(cases) },
  });
  await screen.findByText('LoudCrow');
  return result;
}

async function hidePost() {
  fireEvent.press(screen.getByRole('button', { name: 'Hide' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Hide post' }));
}

it('gives every control a role and a label', async () => {
  await renderQueue();

  expectAccessibleControls();
});

it('shows the content, the reason and the age of the reporter’s account', async () => {
  await renderQueue();

  for (const text of ['Buy my course', 'Spam or advertising', 'Account 40 days old']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('does not offer Hide for a reported partner', async () => {
  await renderQueue([buildModerationCase({ targetType: 'user', post: null, sentEncouragementCount: 4 })]);

  expect(screen.queryByRole('button', { name: 'Hide' })).not.toBeOnTheScreen();
});

it('does not mention a post when a partner report is dismissed', async () => {
  await renderQueue([buildModerationCase({ targetType: 'user', post: null, sentEncouragementCount: 4 })]);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText(/The partnership stays ended/)).toBeOnTheScreen();
});

it('does not offer Ban for a member who is already banned', async () => {
  await renderQueue([buildModerationCase({ isBanned: true })]);

  expect(screen.queryByRole('button', { name: 'Ban' })).not.toBeOnTheScreen();
});

it('advises against banning a member at risk of self-harm', async () => {
  await renderQueue([buildModerationCase({ isCrisis: true })]);

  expect(screen.getByText(/a ban would cut them off/)).toBeOnTheScreen();
});

it('removes a case after it is resolved', async () => {
  const cases = [buildModerationCase()];
  const { api } = await renderQueue(cases);
  api.on('POST /moderation/reports/report-1/resolution', ({ body }) => body.action === 'hide' && cases.pop());

  await hidePost();

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('says when another moderator resolved the case first', async () => {
  const { api } = await renderQueue();
  api.on('POST /moderation/*', () => new FakeErrorResponse(409, 'report_already_resolved'));

  await hidePost();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Another moderator/);
});
