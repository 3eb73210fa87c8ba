import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './use-toast';

/** Returns a function that opens the dialler, or shows the number on a device that cannot make calls. */
export function useDialNumber(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (phoneNumber) => {
    try {
      await Linking.openURL(`tel:${phoneNumber.replace(/ /g, '')}`);
    } catch {
      showToast(t('companion.crisis.cannotCall', { phoneNumber }));
    }
  };
}
