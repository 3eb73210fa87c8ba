import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { expectAccessibleControls } from './expect-accessible-controls';

const onPress = jest.fn();

it.each([
  ['a pressable without a role', <Pressable key="control" aria-label="Save" onPress={onPress} />],
  [
    'a pressable text without a role',
    <Text key="control" onPress={onPress}>
      Save
    </Text>,
  ],
  ['a text input without a label', <TextInput key="control" placeholder="Alias" />],
  [
    'a button that holds only a decorative icon',
    <Pressable key="control" role="button" onPress={onPress}>
      <Text aria-hidden>×</Text>
    </Pressable>,
  ],
  [
    'a button inside a button',
    <Pressable key="control" role="button" aria-label="Open" onPress={onPress}>
      <Pressable role="button" aria-label="Delete" onPress={onPress} />
    </Pressable>,
  ],
])('rejects %s', (_description, control) => {
  render(control);

  expect(expectAccessibleControls).toThrow();
});

it('accepts a button that is named by its text', () => {
  render(
    <Pressable role="button" onPress={onPress}>
      <Text>Save</Text>
    </Pressable>,
  );

  expect(expectAccessibleControls).not.toThrow();
});
