import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { MAX_OFFSET_MINUTES, type ReminderSetting } from '@/domain/prayer-settings';

import { describeReminder } from './describe-settings';

const PRESET_OFFSETS_MINUTES = [-30, -15, -10, -5, 0, 15];

interface ReminderSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  setting: ReminderSetting;
  onChange: (setting: ReminderSetting) => unknown;
}

/** Choosing an offset also turns the reminder on. */
export function ReminderSheet({ setting, onChange, ...sheetProps }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const applyOffset = (offsetMin: number): ReminderSetting => ({ ...setting, enabled: true, offsetMin });

  return (
    <Sheet {...sheetProps} message={t('prayer.reminder.question')}>
      <Card>
        <Stepper
          label={t('prayer.reminder.timing')}
          value={setting.offsetMin}
          valueText={describeReminder(setting, t)}
          min={-MAX_OFFSET_MINUTES}
          max={MAX_OFFSET_MINUTES}
          onChange={(offsetMin) => onChange(applyOffset(offsetMin))}
        />
      </Card>
      <Row role="radiogroup" aria-label={t('prayer.reminder.question')} gap="xs" wrap>
        {PRESET_OFFSETS_MINUTES.map(applyOffset).map((preset) => (
          <Chip
            key={preset.offsetMin}
            role="radio"
            label={describeReminder(preset, t)}
            isSelected={setting.enabled && preset.offsetMin === setting.offsetMin}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
