import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/use-toast';

import { Button } from './button';

interface CopyButtonProps {
  label: string;
  text: string;
  confirmation: string;
}

export function CopyButton({ label, text, confirmation }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? confirmation : t('errors.unknown'));
  }

  return <Button variant="secondary" isCompact icon="content-copy" label={label} onPress={copyText} />;
}
