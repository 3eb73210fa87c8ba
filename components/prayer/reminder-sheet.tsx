import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceTiles } from '@/components/ui/choice-tiles';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { MAX_OFFSET_MINUTES, type ReminderSetting } from '@/domain/prayer-settings';

import { describeReminder } from './describe-settings';

const PRESET_OFFSETS_MINUTES = { before: [-30, -15, -10, -5, 0], after: [5, 10, 15, 20, 30] };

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
  const changeOffset = (offsetMin: number): unknown => onChange({ ...setting, enabled: true, offsetMin });

  return (
    <Sheet {...sheetProps} message={t('prayer.reminder.question')}>
      <Card>
        <Stepper
          label={t('prayer.reminder.timing')}
          value={setting.offsetMin}
          valueText={describeReminder(setting, t)}
          min={-MAX_OFFSET_MINUTES}
          max={MAX_OFFSET_MINUTES}
          onChange={changeOffset}
        />
      </Card>
      {(['before', 'after'] as const).map((direction) => (
        <Column key={direction} gap="sm">
          <AppText role="heading" variant="smallLabel" color="textSecondary">
            {t(`prayer.reminder.presets.${direction}`)}
          </AppText>
          <ChoiceTiles
            label={t(`prayer.reminder.presets.${direction}`)}
            options={PRESET_OFFSETS_MINUTES[direction].map((value) => ({
              value,
              label: String(Math.abs(value)),
            }))}
            value={setting.enabled ? setting.offsetMin : null}
            onChange={changeOffset}
          />
        </Column>
      ))}
      <Button label={t('common.done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
