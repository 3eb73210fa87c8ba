import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { sizes } from '@/constants/theme';
import { SOS_STEP_SECONDS } from '@/domain/sos';
import { useElapsedSeconds, useStopwatch } from '@/hooks/use-stopwatch';
import { useTheme } from '@/hooks/use-theme';

export function StepTimer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const elapsedSeconds = Math.min(useElapsedSeconds(useStopwatch()), SOS_STEP_SECONDS);
  const remainingSeconds = SOS_STEP_SECONDS - elapsedSeconds;
  return (
    <Row gap="sm" justify="center">
      <CircularProgress
        size={sizes.smallIcon}
        width={3}
        rotation={0}
        fill={(100 * elapsedSeconds) / SOS_STEP_SECONDS}
        tintColor={colors.primary}
        backgroundColor={colors.border}
      />
      <AppText
        role="timer"
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {remainingSeconds > 0 ? t('sos.timer.remaining', { count: remainingSeconds }) : t('sos.timer.ended')}
      </AppText>
    </Row>
  );
}
