import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DhikrText } from '@/components/library/dhikr-text';
import { BreathingGuide } from '@/components/sos/breathing-guide';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { CALMING_BREATH } from '@/domain/breathing';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useStopwatch } from '@/hooks/use-stopwatch';

// Quranic, so that it does not reveal the user's madhhab.
const DHIKR_SOURCE_ID = 'quran-3-173-dhikr';

/** The breathing step of SOS, with no personal text and no need for the navigator. */
export function StandaloneBreathing({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const stopwatch = useStopwatch();
  const size = useIsCompactScreen() ? 210 : 290;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen background="night" footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Column gap="sm" align="center" justify="space-evenly" style={styles.content}>
        <PageTitle title={t('sos.breathe.title')} subtitle={t('sos.breathe.subtitle')} isCentered />
        <BreathingGuide size={size} pattern={CALMING_BREATH} stopwatch={stopwatch} />
        <DhikrText sourceId={DHIKR_SOURCE_ID} isCitationLinked={false} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
