import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BreathingDisc } from '@/components/sos/breathing-disc';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Star } from '@/components/ui/star';
import { Touchable } from '@/components/ui/touchable';
import { CALMING_BREATH } from '@/domain/breathing';
import type { GroundingStep } from '@/domain/exercises';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import type { Stopwatch } from '@/hooks/use-stopwatch';
import { ThemeNameContext, useTheme } from '@/hooks/use-theme';

const SENSE_ICONS = {
  sight: 'eye-outline',
  touch: 'hand-back-right-outline',
  hearing: 'ear-hearing',
  smell: 'flower-tulip-outline',
  taste: 'cup-water',
} as const;

interface SenseTargetProps {
  step: GroundingStep;
  stopwatch: Stopwatch;
  onPress: () => void;
}

export function SenseTarget({ step, stopwatch, onPress }: SenseTargetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useIsCompactScreen() ? 160 : 240;
  const progressText = t('common.countOfTotal', { value: step.foundCount, total: step.itemCount });
  return (
    <Column gap="sm" align="center">
      <Touchable
        label={`${t('tools.grounding.found')}, ${progressText}`}
        disabled={!stopwatch.isRunning}
        onPress={onPress}
      >
        <BreathingDisc size={size} pattern={CALMING_BREATH} stopwatch={stopwatch} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <ThemeNameContext value="light">
            <Icon name={SENSE_ICONS[step.sense]} size={size / 6} color="primary" />
            <AppText variant="smallLabel" color="primary" maxFontSizeMultiplier={1.3}>
              {progressText}
            </AppText>
          </ThemeNameContext>
        </Column>
      </Touchable>
      <Row gap="md">
        {Array.from({ length: step.itemCount }, (_, index) => (
          <Star key={index} size={24} fill={index < step.foundCount ? colors.primary : colors.border} />
        ))}
      </Row>
    </Column>
  );
}
