import { useTranslation } from 'react-i18next';

import { useOpenUrl } from './use-open-url';

/** Returns a function that opens the dialler, or shows the number on a device that cannot make calls. */
export function useDialNumber(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (phoneNumber) =>
    openUrl(`tel:${phoneNumber.replace(/ /g, '')}`, t('companion.crisis.cannotCall', { phoneNumber }));
}
