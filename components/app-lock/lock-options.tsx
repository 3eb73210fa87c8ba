import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ToggleRow } from '@/components/ui/toggle-row';
import { type AppLock, LOCK_TIMEOUT_MINUTES } from '@/domain/app-lock';
import { useBiometricKind } from '@/hooks/use-biometrics';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { selectAppLock } from '@/store/app-lock/app-lock.slice';
import { updateAppLock } from '@/store/app-lock/configure-lock';

import { BIOMETRIC_ICONS } from './biometric-icons';

export function LockOptions({ onChangePin }: { onChangePin: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { biometrics } = useServices();
  const biometricKind = useBiometricKind();
  const lock = useAppSelector(selectAppLock);

  function saveChanges(changes: Partial<AppLock>): Promise<void> {
    return dispatch(updateAppLock(changes)).catch(() => showToast(t('common.saveError')));
  }

  async function setUsesBiometrics(usesBiometrics: boolean): Promise<void> {
    const isRefused = usesBiometrics && !(await biometrics.register(t('privacy.lock.biometrics.prompt')));
    if (isRefused) showToast(t('privacy.lock.biometrics.refused'));
    else await saveChanges({ usesBiometrics });
  }

  return (
    <Screen gap="gutter" header={<ScreenHeader title={t('privacy.lock.options.title')} />}>
      <ListGroup title={t('privacy.lock.options.timeout')}>
        {LOCK_TIMEOUT_MINUTES.map((timeoutMinutes) => (
          <RadioRow
            key={timeoutMinutes}
            title={t('privacy.lock.options.minutes', { count: timeoutMinutes })}
            isSelected={timeoutMinutes === lock?.timeoutMinutes}
            onPress={() => saveChanges({ timeoutMinutes })}
          />
        ))}
      </ListGroup>
      {biometricKind && (
        <ListGroup footnote={t('privacy.lock.biometrics.warning')}>
          <ToggleRow
            icon={BIOMETRIC_ICONS[biometricKind]}
            title={t(`privacy.lock.biometrics.${biometricKind}`)}
            value={lock?.usesBiometrics ?? false}
            onChange={setUsesBiometrics}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow icon="dialpad" title={t('privacy.lock.options.changePin')} onPress={onChangePin} />
      </ListGroup>
    </Screen>
  );
}
