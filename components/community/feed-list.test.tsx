import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useCommunityEvents } from '@/hooks/use-community-events';
import { buildPage, buildPartnership, buildPost } from '@/testing/community-builders';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { FakeErrorResponse, type FakeHandlers } from '@/testing/fake-api';
import { renderComponent } from '@/testing/render-component';

import { FeedList } from './feed-list';

const POST = buildPost();

function LiveFeed() {
  useCommunityEvents();
  return <FeedList streakDays={0} onOpenPartner={jest.fn()} />;
}

function renderFeed(handlers: FakeHandlers = {}) {
  return renderComponent(<LiveFeed />, {
    handlers: {
      'GET /feed': () => buildPage([POST]),
      'GET /partnership': () => buildPartnership(),
      'GET /notifications': () => buildPage([]),
      ...handlers,
    },
  });
}

it('gives every control a role and a label', async () => {
  await renderFeed();
  await screen.findByText(POST.text);

  expectAccessibleControls();
});

it('shows a live post once when its event arrives twice', async () => {
  const { socket } = await renderFeed();
  await screen.findByText(POST.text);
  const livePost = buildPost({ id: 'post-2', text: 'A live post' });

  act(() => [livePost, livePost].forEach((post) => socket.receive('feed:new', post)));

  expect(await screen.findAllByText('A live post')).toHaveLength(1);
});

it('removes a post that the server hides', async () => {
  const { socket } = await renderFeed();
  await screen.findByText(POST.text);

  act(() => socket.receive('feed:remove', { postIds: [POST.id] }));

  expect(await screen.findByText('It’s quiet around your day')).toBeOnTheScreen();
});

it('loads the next page with the cursor of the previous one', async () => {
  const olderPost = buildPost({ id: 'post-0', text: 'An older post' });
  await renderFeed({
    'GET /feed': ({ params }) =>
      params.cursor === 'next' ? buildPage([olderPost]) : buildPage([POST], 'next'),
  });

  fireEvent(await screen.findByText(POST.text), 'endReached');

  expect(await screen.findByText('An older post')).toBeOnTheScreen();
});

it('shows a reaction before the server answers', async () => {
  let sendResponse = () => {};
  const response = new Promise<void>((resolve) => (sendResponse = resolve));
  await renderFeed({ 'PUT /posts/post-1/reaction': () => response });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Dua 2' }));

  expect(await screen.findByRole('checkbox', { name: 'Dua 3' })).toBeChecked();
  await act(async () => sendResponse());
});

it('restores the reaction count when the request fails', async () => {
  await renderFeed();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Dua 2' }));

  await screen.findByText(/can’t reach/);
  expect(await screen.findByRole('checkbox', { name: 'Dua 2' })).not.toBeChecked();
});

it('offers a retry when the feed fails to load', async () => {
  const { api } = await renderFeed({ 'GET /feed': () => new FakeErrorResponse(500, 'internal_error') });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.on('GET /feed', () => buildPage([POST]));

  fireEvent.press(retryButton);

  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
});

it('lets an author delete their post after confirming', async () => {
  const posts = [buildPost({ isOwn: true })];
  await renderFeed({ 'GET /feed': () => buildPage(posts), 'DELETE /posts/post-1': () => void posts.pop() });

  for (const name of [/^Options/, 'Delete post', 'Delete']) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }

  await waitFor(() => expect(screen.queryByText(POST.text)).not.toBeOnTheScreen());
});

it('keeps the chosen reason when a report fails', async () => {
  await renderFeed();
  fireEvent.press(await screen.findByRole('button', { name: /^Options/ }));
  fireEvent.press(await screen.findByRole('button', { name: /^Report post/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Harassment' }));

  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach/);
  expect(screen.getByRole('radio', { name: 'Harassment' })).toBeChecked();
});

it('collapses a post with many line breaks until it is expanded', async () => {
  await renderFeed({ 'GET /feed': () => buildPage([buildPost({ text: 'line\n'.repeat(50) })]) });
  expect(await screen.findByText(/^line/)).toHaveProp('numberOfLines', 12);

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText(/^line/)).not.toHaveProp('numberOfLines', 12);
});
