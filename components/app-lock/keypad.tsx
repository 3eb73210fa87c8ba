import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { fontFamilies, radii } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { createStyles } from '@/hooks/use-theme';

const DIGIT_ROWS = ['123', '456', '789'];

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  isDisabled: boolean;
  /** Takes the corner opposite the delete key, and is never disabled. */
  extraKey?: IconKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ isDisabled, extraKey, onDigit, onDelete }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText variant="title" style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactElement {
    return (
      <Touchable label={label} onPress={onPress} style={keyStyle}>
        <Icon name={icon} size={28} />
      </Touchable>
    );
  }

  return (
    <Column gap={isCompact ? 'sm' : 'lg'} align="center">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="xl">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="xl">
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey({
          icon: 'backspace-outline',
          label: t('privacy.lock.pin.deleteDigit'),
          onPress: onDelete,
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  compactKey: { width: 64, height: 64 },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontFamily: fontFamilies.semiBold },
}));
