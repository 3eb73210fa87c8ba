import { createLocation } from './location.service';

const mockRequestPermission = jest.fn();
const mockGetPosition = jest.fn();

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: () => mockRequestPermission(),
  getCurrentPositionAsync: () => mockGetPosition(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockRequestPermission.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

it('returns the position when permission is granted', async () => {
  mockGetPosition.mockResolvedValue({ coords: { latitude: 21.42, longitude: 39.83 } });
  expect(await createLocation().requestPosition()).toEqual({
    status: 'found',
    position: { lat: 21.42, lng: 39.83 },
  });
});

it('reports a refused permission', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });
  expect(await createLocation().requestPosition()).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable', async () => {
  mockGetPosition.mockRejectedValue(new Error('Location services are disabled'));
  expect(await createLocation().requestPosition()).toEqual({ status: 'unavailable' });
});

it('times out when no position arrives', async () => {
  mockGetPosition.mockReturnValue(new Promise(() => {}));
  const result = createLocation().requestPosition();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ status: 'unavailable' });
});
