import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { listSuggestedTriggers, MAX_TRIGGER_COUNT, resolveTrigger } from '@/domain/journal/triggers';
import type { LocalDate } from '@/domain/local-date';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';
import { useCheckIns } from '@/hooks/use-synced-records';
import { useTriggerLabel } from '@/hooks/use-trigger-label';
import { playHaptic } from '@/services/haptics';

import { CustomTriggerSheet } from './custom-trigger-sheet';
import { Question } from './question';

export function TriggersField({
  control,
  localDate,
}: CheckInFieldProps & { localDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const getTriggerLabel = useTriggerLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: selectedTriggers, onChange } = useController({ control, name: 'triggers' }).field;
  const suggestedTriggers = listSuggestedTriggers(useCheckIns('recent'), localDate);
  const triggers = [...new Set([...suggestedTriggers, ...selectedTriggers])];

  function setSelected(trigger: string, isSelected: boolean): void {
    const otherTriggers = selectedTriggers.filter((candidate) => candidate !== trigger);
    playHaptic('selection');
    onChange(isSelected ? [...otherTriggers, trigger] : otherTriggers);
  }

  return (
    <Question title={t('journal.checkIn.triggers')}>
      <Row wrap style={{ columnGap: space.sm }}>
        {triggers.map((trigger) => (
          <Chip
            key={trigger}
            label={getTriggerLabel(trigger)}
            isSelected={selectedTriggers.includes(trigger)}
            onPress={() => setSelected(trigger, !selectedTriggers.includes(trigger))}
          />
        ))}
        {triggers.length < MAX_TRIGGER_COUNT && (
          <Chip
            icon="plus"
            label={t('journal.customTrigger.add')}
            aria-label={t('journal.customTrigger.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      <CustomTriggerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdd={(text) => setSelected(resolveTrigger(text, triggers, getTriggerLabel), true)}
      />
    </Question>
  );
}
