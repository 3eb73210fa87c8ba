import { listSources } from '@/data/source-catalogue';
import { addLocalDays } from '@/domain/local-date';

import { selectDailySource } from './daily-source';

describe.each(['sunni', 'shia'] as const)('over a year for a %s member', (madhhab) => {
  const sources = Array.from({ length: 365 }, (_, dayIndex) =>
    selectDailySource(listSources(), addLocalDays('2027-01-01', dayIndex), madhhab),
  );

  it('does not repeat within the first month', () => {
    expect(new Set(sources.slice(0, 31)).size).toBe(31);
  });

  it('selects from the Quran and that madhhab only', () => {
    expect(new Set(sources.map((source) => source?.madhhab))).toEqual(new Set(['both', madhhab]));
  });

  it('never shows a cautionary source', () => {
    expect(sources.filter((source) => source?.isCautionary)).toEqual([]);
  });

  it('never hints at the habit', () => {
    expect(sources.map((source) => source?.translation).join(' ')).not.toMatch(
      /private parts|chast|sexual|gaze|glance/,
    );
  });
});
