import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BrandMark } from '@/components/ui/brand-mark';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { typography } from '@/constants/theme';
import { PIN_LENGTH } from '@/domain/app-lock';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { playHaptic } from '@/services/haptics';

import { type IconKey, Keypad } from './keypad';
import { PinDots } from './pin-dots';

export interface PinEntryProps {
  title: string;
  hint?: string;
  /** Replaces `hint` until the next digit. */
  error?: string;
  header?: ReactNode;
  footer?: ReactNode;
  extraKey?: IconKey;
  isDisabled?: boolean;
  onComplete: (pin: string) => Promise<unknown>;
}

/** A screen with its own keypad, so that no keyboard sees or suggests the PIN. */
export function PinEntry({
  title,
  hint,
  error,
  header,
  footer,
  extraKey,
  isDisabled = false,
  onComplete,
}: PinEntryProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const [digits, setDigits] = useState('');
  const isErrorVisible = error !== undefined && digits === '';

  function appendDigit(digit: string): void {
    if (digits.length === PIN_LENGTH) return;
    const pin = digits + digit;
    playHaptic('selection');
    setDigits(pin);
    if (pin.length === PIN_LENGTH) void onComplete(pin).finally(() => setDigits(''));
  }

  return (
    <Screen background="starryNight" header={header} footer={footer}>
      <Column gap="md" align="center" justify="center" style={styles.content}>
        {!isCompact && !isLargeText && <BrandMark size={72} />}
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <PinDots digitCount={digits.length} />
        <AppText
          role={isErrorVisible ? 'alert' : undefined}
          variant="caption"
          color={isErrorVisible ? 'danger' : 'textSecondary'}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.message}
        >
          {isErrorVisible ? error : hint}
        </AppText>
        <Keypad
          isDisabled={isDisabled}
          extraKey={extraKey}
          onDigit={appendDigit}
          onDelete={() => setDigits(digits.slice(0, -1))}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Two lines are reserved, so that a message does not move the keys.
  message: { minHeight: 2 * typography.caption.lineHeight, maxWidth: 280 },
});
