import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { ChoiceTiles } from '@/components/ui/choice-tiles';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/radio-row';
import { Sheet } from '@/components/ui/sheet';
import { ASR_METHODS, CALC_METHODS, type CalcMethod, type PrayerSettings } from '@/domain/prayer-settings';

type MethodChoice = Pick<PrayerSettings, 'calcMethod' | 'asrMethod'>;

interface MethodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: MethodChoice;
  suggestedMethod: CalcMethod;
  onChange: (changes: Partial<MethodChoice>) => unknown;
}

export function MethodSheet({
  isOpen,
  onClose,
  value,
  suggestedMethod,
  onChange,
}: MethodSheetProps): ReactElement {
  const { t } = useTranslation();

  function applyChanges(changes: Partial<MethodChoice>): void {
    onClose();
    onChange(changes);
  }

  function describeRegion(method: CalcMethod): string {
    const region = t(`prayer.methods.${method}.region`);
    return method === suggestedMethod ? t('prayer.method.suggested', { region }) : region;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('prayer.method.title')}
      message={t('prayer.method.message')}
    >
      <Column gap="sm">
        <ChoiceTiles
          label={t('prayer.asr.title')}
          options={ASR_METHODS.map((method) => ({ value: method, label: t(`prayer.asr.${method}`) }))}
          value={value.asrMethod}
          onChange={(asrMethod) => applyChanges({ asrMethod })}
        />
        <AppText variant="caption" color="textSecondary">
          {t('prayer.asr.note')}
        </AppText>
      </Column>
      <ListGroup>
        {[...new Set([suggestedMethod, ...CALC_METHODS])].map((calcMethod) => (
          <RadioRow
            key={calcMethod}
            title={t(`prayer.methods.${calcMethod}.name`)}
            subtitle={describeRegion(calcMethod)}
            isSelected={calcMethod === value.calcMethod}
            onPress={() => applyChanges({ calcMethod })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
