import type { ReactElement } from 'react';

import { DhikrText } from '@/components/library/dhikr-text';
import { Column } from '@/components/ui/layout';
import { SOS_BREATHING_DHIKR_IDS } from '@/data/featured-sources';
import { CALMING_BREATH } from '@/domain/breathing';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useMadhhab } from '@/hooks/use-madhhab';
import { useStopwatch } from '@/hooks/use-stopwatch';

import { BreathingGuide } from './breathing-guide';

export function BreatheStep({ isPaused }: { isPaused: boolean }): ReactElement {
  const madhhab = useMadhhab();
  const size = useIsCompactScreen() ? 190 : 290;
  const stopwatch = useStopwatch(isPaused);
  return (
    <Column gap="sm" align="center" justify="space-evenly" style={{ flexGrow: 1 }}>
      <BreathingGuide size={size} pattern={CALMING_BREATH} stopwatch={stopwatch} />
      <DhikrText sourceId={SOS_BREATHING_DHIKR_IDS[madhhab]} />
    </Column>
  );
}
