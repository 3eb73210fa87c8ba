import { act } from '@testing-library/react-native';

import * as cityTable from '@/domain/city-table';
import * as sourceSearch from '@/domain/library/source-search';
import { buildStreak } from '@/testing/record-builders';
import { recordRenders } from '@/testing/record-renders';
import { renderApp } from '@/testing/render-app';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

const listRenders = recordRenders();

async function renderHome() {
  setDeviceCalendar({ timeZone: 'Europe/London', uses24hourClock: true });
  await renderApp('Home', { records: { streaks: [buildStreak({ startAt: '2027-01-06T10:00:00Z' })] } });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T15:02:00Z') }));
afterEach(() => jest.useRealTimers());

it('starts without decoding the city list or building the search index', async () => {
  const decodeCities = jest.spyOn(cityTable, 'decodeCities');
  const createSourceSearch = jest.spyOn(sourceSearch, 'createSourceSearch');

  await renderHome();

  expect(decodeCities).not.toHaveBeenCalled();
  expect(createSourceSearch).not.toHaveBeenCalled();
});

it('re-renders only the streak ring and the prayer countdown when a minute passes', async () => {
  await renderHome();

  const { texts } = await listRenders(() => act(() => jest.advanceTimersByTimeAsync(60_000)));

  expect(texts).toEqual([3, 'days, 5 hours', 'Maghrib at 16:14', 'In 1 hr 11 min']);
});
