import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
  }
}
