import { act } from '@testing-library/react-native';

/** FlashList sets state in the frame after it mounts. Needs real timers. */
export async function waitForListLoad() {
  await act(() => new Promise(requestAnimationFrame));
}
