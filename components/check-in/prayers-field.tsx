import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChoiceTiles } from '@/components/ui/choice-tiles';
import { Column } from '@/components/ui/layout';
import { sizes, space } from '@/constants/theme';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';
import { useUserSex } from '@/hooks/use-user-sex';

import { ExcusedOptions } from './excused-options';
import { Question } from './question';

const COUNT_OPTIONS = [0, 1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));
/** On the narrowest phones, the tiles extend into the gutter to keep their touch target size. */
const MIN_TILES_WIDTH = COUNT_OPTIONS.length * (sizes.touchTarget + space.xs) - space.xs;

export function PrayersField({ control }: CheckInFieldProps): ReactElement {
  const { t } = useTranslation();
  const canBeExcused = useUserSex() === 'woman';
  const { field, fieldState } = useController({
    control,
    name: 'prayers',
    rules: { validate: (prayers) => prayers !== null || t('journal.checkIn.prayersMissing') },
  });
  const isExcused = field.value === 'excused';

  return (
    <Question
      title={t('journal.checkIn.prayers')}
      error={fieldState.error?.message}
      trailing={
        canBeExcused && (
          <Chip
            label={t('journal.checkIn.excused')}
            isSelected={isExcused}
            onPress={() => field.onChange(isExcused ? null : 'excused')}
          />
        )
      }
    >
      <Column style={{ minWidth: MIN_TILES_WIDTH }}>
        <ChoiceTiles
          label={t('journal.checkIn.prayers')}
          options={COUNT_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Column>
      {isExcused && <ExcusedOptions />}
    </Question>
  );
}
