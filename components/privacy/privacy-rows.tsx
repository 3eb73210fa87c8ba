import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { selectAppLock } from '@/store/app-lock/app-lock.slice';
import type { DeviceValue } from '@/store/device-value';
import { isCrashReportingEnabled, isSwitcherCoverEnabled } from '@/store/privacy/privacy-preferences';

interface PreferenceRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  preference: DeviceValue<boolean>;
}

function PreferenceRow({ preference, ...rowProps }: PreferenceRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [value, setValue] = useDeviceValue(preference);

  async function saveValue(nextValue: boolean): Promise<void> {
    if (!(await setValue(nextValue))) showToast(t('common.saveError'));
  }

  return <ToggleRow {...rowProps} value={value} onChange={saveValue} />;
}

export function PrivacyRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lock = useAppSelector(selectAppLock);
  return (
    <>
      <ToggleRow
        icon="lock-outline"
        title={t('privacy.lock.title')}
        subtitle={lock ? t('privacy.lock.summary', { count: lock.timeoutMinutes }) : t('privacy.lock.off')}
        value={lock !== null}
        onChange={(isOn) => navigation.navigate(isOn ? 'AppLockSetup' : 'AppLockRemoval')}
      />
      {lock && (
        <ListRow
          icon="timer-lock-outline"
          title={t('privacy.lock.options.title')}
          subtitle={t('privacy.lock.options.summary')}
          onPress={() => navigation.navigate('AppLockOptions')}
        />
      )}
      <PreferenceRow
        preference={isSwitcherCoverEnabled}
        icon="eye-off-outline"
        title={t('privacy.switcher.title')}
        subtitle={t(
          Platform.OS === 'android' ? 'privacy.switcher.androidSubtitle' : 'privacy.switcher.subtitle',
        )}
      />
      <PreferenceRow
        preference={isCrashReportingEnabled}
        icon="bug-outline"
        title={t('privacy.crashReports.title')}
        subtitle={t('privacy.crashReports.subtitle')}
      />
    </>
  );
}
