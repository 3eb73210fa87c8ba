import { findPauseReason } from './reminder-pause';

const TODAY = '2027-01-01';
const EXCUSED_YESTERDAY = { localDate: '2026-12-31', prayersExcused: true };

it.each([
  ['an excused check-in', [{ localDate: TODAY, prayersExcused: true }], null, 'excused'],
  ['an extension of yesterday', [EXCUSED_YESTERDAY], TODAY, 'extended'],
  ['no extension of yesterday', [EXCUSED_YESTERDAY], null, null],
  ['an older extension', [EXCUSED_YESTERDAY], '2026-12-31', null],
  ['an extension whose check-in was never saved', [], TODAY, null],
  ['an extension and a check-in that is not excused', [EXCUSED_YESTERDAY, { localDate: TODAY }], TODAY, null],
])('gives the reason for a date with %s', (_name, checkIns, extendedPauseDate, expectedReason) => {
  expect(findPauseReason({ checkIns, extendedPauseDate }, TODAY)).toBe(expectedReason);
});
