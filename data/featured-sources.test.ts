import { isInMadhhab } from '@/domain/library/source-filters';
import { MILESTONE_DAYS } from '@/domain/milestones';

import {
  CERTIFICATE_AYAH_IDS,
  SOS_BREATHING_DHIKR_IDS,
  SOS_REMEMBER_AYAH_IDS,
  TAWBAH_DUA_IDS,
  TOOL_DHIKR_IDS,
} from './featured-sources';
import { getSource } from './source-catalogue';

describe.each(['sunni', 'shia'] as const)('for a %s member', (madhhab) => {
  const recitedSources = [SOS_BREATHING_DHIKR_IDS, TAWBAH_DUA_IDS, ...Object.values(TOOL_DHIKR_IDS)].map(
    (sourceIds) => getSource(sourceIds[madhhab]),
  );
  const sources = [...recitedSources, ...SOS_REMEMBER_AYAH_IDS.map(getSource)];

  it('features no source of the other madhhab', () => {
    expect(sources.filter((source) => !isInMadhhab(source, madhhab))).toEqual([]);
  });

  it('features no cautionary source', () => {
    expect(sources.filter(({ isCautionary }) => isCautionary)).toEqual([]);
  });

  it('has a transliteration for everything that is recited', () => {
    expect(recitedSources.filter(({ transliteration }) => !transliteration)).toEqual([]);
  });
});

it('gives each certificate an ayah of its own', () => {
  const sourceIds = MILESTONE_DAYS.map((days) => CERTIFICATE_AYAH_IDS[days]);

  expect(new Set(sourceIds).size).toBe(MILESTONE_DAYS.length);
});
