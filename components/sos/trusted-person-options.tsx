import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TrustedPersonRow } from '@/components/plans/trusted-person-row';
import { ListRow } from '@/components/ui/list-row';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useDialNumber } from '@/hooks/use-dial-number';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useProfile } from '@/hooks/use-profile';
import { trustedPerson } from '@/store/programme/trusted-person';

const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

/** Renders nothing without a session. */
export function TrustedPersonOptions(): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const dialNumber = useDialNumber();
  const [person] = useDeviceValue(trustedPerson);
  if (useProfile() === null) return null;
  if (person === null) return <TrustedPersonRow />;

  const { name, phoneNumber } = person;

  async function composeText(): Promise<void> {
    const body = encodeURIComponent(t('programme.trustedPerson.textBody'));
    await openUrl(
      `sms:${phoneNumber}${SMS_BODY_SEPARATOR}body=${body}`,
      t('programme.trustedPerson.cannotText', { phoneNumber }),
    );
  }

  return (
    <>
      <ListRow
        icon="phone-outline"
        title={t('programme.trustedPerson.call', { name })}
        subtitle={t('programme.trustedPerson.callHint')}
        onPress={() => dialNumber(phoneNumber)}
      />
      <ListRow
        icon="cellphone-message"
        title={t('programme.trustedPerson.text', { name })}
        subtitle={t('programme.trustedPerson.textHint')}
        onPress={composeText}
      />
    </>
  );
}
