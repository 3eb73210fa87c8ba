import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radii, sizes, space, typography } from '@/constants/theme';
import { countCharacters } from '@/domain/text';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { SheetContext } from './sheet';

/** The counter appears once this fraction of `maxCharacters` is used. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Longer text is flagged, never truncated, so pasted text is not lost. The form must refuse it. */
  maxCharacters?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  maxCharacters = Infinity,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;

  const characterCount = countCharacters(inputProps.value);
  const excessCount = characterCount - maxCharacters;
  const errorText = error ?? (excessCount > 0 ? t('common.tooLong', { count: excessCount }) : undefined);
  const caption = errorText ?? hint;
  const isCounterVisible = characterCount >= maxCharacters * COUNTER_THRESHOLD;

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, Boolean(errorText) && styles.invalidFrame]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScale}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {(Boolean(caption) || isCounterVisible) && (
        <Row gap="md" align="flex-start">
          <AppText
            role={errorText ? 'alert' : undefined}
            variant="caption"
            color={errorText ? 'danger' : 'textSecondary'}
            style={styles.caption}
          >
            {caption}
          </AppText>
          {isCounterVisible && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('common.countOfTotal', { value: characterCount, total: maxCharacters })}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingStart: 0,
    paddingEnd: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
    // The frame shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  caption: { flex: 1 },
}));
