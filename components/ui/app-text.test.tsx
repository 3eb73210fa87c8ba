import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { PinnedView } from './pinned-view';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces an alert when it appears', () => {
  render(<AppText role="alert">Enter a year</AppText>);

  expect(announce.mock.calls).toEqual([['Enter a year']]);
});

it('announces each change of a live region, but not its initial text', () => {
  render(<AppText aria-live="polite">{0} minutes</AppText>);
  screen.rerender(<AppText aria-live="polite">{5} minutes</AppText>);
  screen.rerender(<AppText aria-live="polite">{0} minutes</AppText>);

  expect(announce.mock.calls).toEqual([['5 minutes'], ['0 minutes']]);
});

it('gives text that shrinks to fit no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>Home</AppText>);

  expect(StyleSheet.flatten(screen.getByText('Home').props.style).lineHeight).toBeUndefined();
});

it.each([
  ['scrolling content', View, undefined, 2],
  ['a pinned region', PinnedView, undefined, 1.5],
  ['a pinned region, with a lower limit of its own', PinnedView, 1.2, 1.2],
])('limits the font scale in %s', (_name, Container, ownLimit, expectedLimit) => {
  render(<AppText maxFontSizeMultiplier={ownLimit}>Save</AppText>, { wrapper: Container });

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
});
