import Slider from '@react-native-community/slider';
import { fireEventAsync, screen } from '@testing-library/react-native';

/** Moves the only slider on the screen to `value`. */
export async function dragSlider(value: number) {
  await fireEventAsync(screen.UNSAFE_getByType(Slider), 'valueChange', value);
}
