import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './layout';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onClose: () => unknown;
}

export function StepHeader({ stepIndex, stepCount, onClose }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="lg">
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <Row aria-hidden flex={1} gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('common.countOfTotal', { value: stepIndex + 1, total: stepCount })}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
