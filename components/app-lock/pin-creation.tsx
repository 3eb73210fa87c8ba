import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/screen-header';
import { useAnnouncement } from '@/hooks/use-announcement';

import { PinEntry } from './pin-entry';

interface PinCreationProps {
  /** Receives the PIN once it was typed twice. A rejection shows an error and starts again. */
  onCreated: (pin: string) => Promise<unknown>;
  onBack?: () => void;
}

export function PinCreation({ onCreated, onBack }: PinCreationProps): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function submitPin(pin: string): Promise<void> {
    setError(undefined);
    if (firstPin === null) return setFirstPin(pin);
    if (pin === firstPin) await onCreated(pin).catch(() => setError(t('common.saveError')));
    else setError(t('privacy.lock.pin.mismatch'));
    setFirstPin(null);
  }

  useAnnouncement(firstPin === null ? null : t('privacy.lock.pin.repeat'));

  return (
    <PinEntry
      header={<ScreenHeader onBack={onBack} />}
      title={t(firstPin === null ? 'privacy.lock.pin.choose' : 'privacy.lock.pin.repeat')}
      hint={firstPin === null ? t('privacy.lock.pin.chooseHint') : undefined}
      error={error}
      onComplete={submitPin}
    />
  );
}
