import type { ReactElement } from 'react';

import { radii, sizes, space } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { AppText, SINGLE_LINE } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

interface ChoiceTilesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A radio group drawn as one row of equal tiles. */
export function ChoiceTiles<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={options.length > 4 ? 'xs' : 'sm'} align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            {option.icon && <Icon name={option.icon} size={28} color={color} />}
            <AppText
              variant={option.icon ? 'smallLabel' : 'label'}
              color={color}
              {...SINGLE_LINE}
              maxFontSizeMultiplier={option.icon ? 1.25 : undefined}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: sizes.touchTarget + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
