import { buildCheckIn } from '@/testing/record-builders';

import { listSuggestedTriggers, PRESET_TRIGGERS } from './triggers';

it('suggests each custom trigger of the last eight weeks once, most recent first', () => {
  const checkIns = [
    buildCheckIn('2026-10-01', { triggers: ['Moving house'] }),
    buildCheckIn('2027-01-02', { triggers: ['Exams', 'stress', 'Travel'] }),
    buildCheckIn('2027-01-08', { triggers: ['Travel'] }),
  ];
  expect(listSuggestedTriggers(checkIns, '2027-01-09')).toEqual([...PRESET_TRIGGERS, 'Travel', 'Exams']);
});
