import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

/** Returns a function that copies `text` and shows `confirmation`, or says that copying failed. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (text, confirmation) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? confirmation : t('common.copyError'));
  };
}
