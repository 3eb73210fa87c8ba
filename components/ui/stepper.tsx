import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './layout';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => unknown;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="label" isCentered aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget } });
