import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { radii } from '@/constants/theme';
import { PIN_LENGTH } from '@/domain/app-lock';
import { createStyles } from '@/hooks/use-theme';

export function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('privacy.lock.pin.progress', { value: digitCount, total: PIN_LENGTH });
  return (
    <Row accessible role="img" aria-label={label} gap="lg">
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 14, height: 14, borderRadius: radii.pill, borderWidth: 1.5, borderColor: colors.outline },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
