import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { useScrollOverflow } from './use-scroll-overflow';

function Probe({ stepIndex = 0 }) {
  const { isScrolled, hasOverflow, scrollViewProps } = useScrollOverflow(stepIndex);
  return (
    <ScrollView key={stepIndex} testID="scroll-view" {...scrollViewProps}>
      {isScrolled && <Text>scrolled</Text>}
      {hasOverflow && <Text>overflow</Text>}
    </ScrollView>
  );
}

it.each([
  [510, false],
  [600, true],
])('reports overflow for %d points of content in a 500-point view as %s', (contentHeight, expected) => {
  render(<Probe />);

  fireEvent(screen.getByTestId('scroll-view'), 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent(screen.getByTestId('scroll-view'), 'contentSizeChange', 320, contentHeight);

  expect(screen.queryByText('overflow') !== null).toBe(expected);
});

it('resets the scrolled state when the scroll view remounts', () => {
  render(<Probe />);
  fireEvent.scroll(screen.getByTestId('scroll-view'), { nativeEvent: { contentOffset: { y: 100 } } });
  expect(screen.getByText('scrolled')).toBeOnTheScreen();

  screen.rerender(<Probe stepIndex={1} />);

  expect(screen.queryByText('scrolled')).toBeNull();
});
