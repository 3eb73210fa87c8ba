import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { space } from '@/constants/theme';
import { renderWithProviders } from '@/testing/render-with-providers';

import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';

type Routes = { Owner: undefined; Other: undefined };
const Stack = createNativeStackNavigator<Routes>();

async function renderOpenSheet() {
  const navigation = createNavigationContainerRef<Routes>();
  await renderWithProviders(
    <NavigationContainer ref={navigation}>
      <SheetHost>
        <Stack.Navigator>
          <Stack.Screen name="Owner">
            {() => <Sheet isOpen title="Options" onClose={jest.fn()} />}
          </Stack.Screen>
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>,
  );
  return navigation;
}

afterEach(() => jest.restoreAllMocks());

it('does not cover a screen that opens above its own', async () => {
  const navigation = await renderOpenSheet();

  await act(async () => navigation.navigate('Other'));

  expect(screen.queryByText('Options')).toBeNull();
});

it('returns with its screen', async () => {
  const navigation = await renderOpenSheet();
  await act(async () => navigation.navigate('Other'));

  await act(async () => navigation.goBack());

  expect(screen.getByText('Options')).toBeOnTheScreen();
});

it('scrolls to the focused input when the keyboard shortens the sheet', async () => {
  await renderOpenSheet();
  const measureLayout: TextInput['measureLayout'] = (_parent, onSuccess) => onSuccess(0, 400, 300, 100);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockImplementation(jest.fn().mockReturnValue({ measureLayout }));

  fireEvent(screen.getByText('Options'), 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 + space.lg, animated: false });
});
