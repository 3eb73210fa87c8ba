import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/press-button';

import { Button } from './button';

it('ignores a press while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save', 2);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press once its action has finished', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save', 2);

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('is dimmed while disabled', () => {
  render(<Button label="Save" disabled onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.5 });
});

it('keeps its contrast while loading', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button')).not.toHaveStyle({ opacity: 0.5 });
});
