import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { Sheet } from '@/components/ui/sheet';
import { useDeviceValue } from '@/hooks/use-device-value';
import { THEME_PREFERENCES, themePreference } from '@/hooks/use-theme-preference';
import { useToast } from '@/hooks/use-toast';

const PREFERENCE_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [preference, setPreference] = useDeviceValue(themePreference);
  const [isOpen, setIsOpen] = useState(false);

  async function selectPreference(nextPreference: typeof preference): Promise<void> {
    setIsOpen(false);
    if (!(await setPreference(nextPreference))) showToast(t('common.saveError'));
  }

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.appearance.title')}>
        <ListGroup>
          {THEME_PREFERENCES.map((option) => (
            <RadioRow
              key={option}
              icon={PREFERENCE_ICONS[option]}
              title={t(`settings.appearance.${option}`)}
              isSelected={option === preference}
              onPress={() => selectPreference(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
