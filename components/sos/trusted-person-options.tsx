import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { TrustedPersonRow } from '@/components/plans/trusted-person-row';
import { ListRow } from '@/components/ui/list-row';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useDialNumber } from '@/hooks/use-dial-number';
import { useProfile } from '@/hooks/use-profile';
import { useToast } from '@/hooks/use-toast';
import { trustedPerson } from '@/store/programme/trusted-person';

const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

/** Renders nothing without a session. */
export function TrustedPersonOptions(): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const dialNumber = useDialNumber();
  const [person] = useDeviceValue(trustedPerson);
  if (useProfile() === null) return null;
  if (person === null) return <TrustedPersonRow />;

  const { name, phoneNumber } = person;

  async function composeText(): Promise<void> {
    const body = encodeURIComponent(t('programme.trustedPerson.textBody'));
    try {
      await Linking.openURL(`sms:${phoneNumber}${SMS_BODY_SEPARATOR}body=${body}`);
    } catch {
      showToast(t('programme.trustedPerson.cannotText', { phoneNumber }));
    }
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
