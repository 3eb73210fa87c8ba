import { buildCheckIn } from '@/testing/record-builders';

import { buildCheckInSeries, computeAverages, computePeriodAverages } from './check-in-series';

const checkIns = [
  buildCheckIn('2026-12-30', { mood: 1, urge: 10 }),
  buildCheckIn('2026-12-31', { mood: 4, urge: 0, prayersKept: 4 }),
  buildCheckIn('2027-01-02', { mood: 5, urge: 3, prayersKept: 0, prayersExcused: true }),
];
const series = buildCheckInSeries(checkIns, '2027-01-02', 3);

it('distinguishes a missing day from an urge of zero', () => {
  expect(series.map(({ checkIn }) => checkIn && checkIn.urge)).toEqual([0, null, 3]);
});

it('leaves missing days out of the averages', () => {
  expect(computeAverages(series)).toMatchObject({ mood: 4.5, urge: 1.5 });
});

it('leaves excused days out of the prayer average', () => {
  expect(computeAverages(series).prayers).toBe(4);
});

it('has no prayer average when every day is excused', () => {
  expect(computeAverages(series.slice(-1)).prayers).toBeNull();
});

it('ends its last period on the last day', () => {
  const fourDays = buildCheckInSeries(checkIns, '2027-01-02', 4);

  expect(computePeriodAverages(fourDays, 3).map(({ urge }) => urge)).toEqual([10, 1.5]);
});

it('leaves a gap for a period without a check-in', () => {
  expect(computePeriodAverages(series, 1).map(({ urge }) => urge)).toEqual([0, null, 3]);
});
