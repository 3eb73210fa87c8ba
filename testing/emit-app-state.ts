import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Notifies each subscriber of React Native's mocked AppState that has not been removed. */
export async function emitAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => results[index]?.value.remove.mock.calls.length === 0);
  AppState.currentState = appState;
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}
