import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { createNetworkError, FakeErrorResponse } from '@/testing/fake-api';
import { renderComponent } from '@/testing/render-component';

import { ComposePostScreen } from './compose-post.screen';

async function renderComposer(response: unknown) {
  const handlePost = jest.fn().mockReturnValue(response);
  const result = await renderComponent(<ComposePostScreen />, {
    profile: { sex: 'woman' },
    handlers: {
      'GET /community/settings': () => ({ isFeedSameSex: true, sharesPrayerCounts: true }),
      'POST /posts': handlePost,
    },
  });
  await screen.findByText(/^Only sisters/);
  return { ...result, handlePost };
}

function submitPost(text?: string) {
  if (text !== undefined) fireEvent.changeText(screen.getByLabelText('Your post'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
}

it('gives every control a role and a label', async () => {
  await renderComposer({});

  expectAccessibleControls();
});

it('closes and clears the draft after publishing', async () => {
  const { onGoBack } = await renderComposer({ isCrisis: false });

  submitPost('A calm day');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
});

it('reuses the post id for a retry, but not after an edit', async () => {
  const { handlePost } = await renderComposer(createNetworkError());

  for (const text of ['First', undefined, 'Edited']) {
    submitPost(text);
    await screen.findByRole('alert');
  }

  const [firstId, retryId, editedId] = handlePost.mock.calls.map(([{ body }]) => body.id);
  expect(retryId).toBe(firstId);
  expect(editedId).not.toBe(firstId);
});

it('shows crisis guidance after publishing a post with self-harm risk', async () => {
  const { onGoBack } = await renderComposer({ isCrisis: true });

  submitPost('I want to end my life');

  expect(await screen.findByRole('heading', { name: 'Before anything else' })).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});

it('opens the paywall and keeps the draft when the subscription has expired', async () => {
  const { onNavigate } = await renderComposer(new FakeErrorResponse(402, 'premium_required'));

  submitPost('A calm day');

  await screen.findByRole('alert');
  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'communityPosting' });
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('A calm day');
});
