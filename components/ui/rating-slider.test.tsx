import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/render-component';

import { RatingSlider } from './rating-slider';

async function adjustRating(value: number, actionName: string) {
  const onChange = jest.fn();
  await renderComponent(<RatingSlider label="Urge" value={value} max={10} onChange={onChange} />);
  await fireEventAsync(screen.getByRole('adjustable', { name: 'Urge' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  return onChange;
}

it.each([
  ['increment', 6],
  ['decrement', 4],
])('lets a screen reader %s the value', async (actionName, expectedValue) => {
  expect(await adjustRating(5, actionName)).toHaveBeenCalledWith(expectedValue);
});

it.each([
  ['increment', 10],
  ['decrement', 0],
])('ignores %s at the bound %d', async (actionName, value) => {
  expect(await adjustRating(value, actionName)).not.toHaveBeenCalled();
});
