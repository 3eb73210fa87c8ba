import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ChatHistory } from '@/hooks/use-chat-history';

/** Scrolling loads older messages. This shows the progress, and retries after a failure. */
export function OlderMessagesStatus({ history }: { history: ChatHistory }): ReactElement | null {
  const { t } = useTranslation();
  if (history.isLoaded && !history.hasOlder) return null;
  return (
    <Button
      label={t('companion.loadEarlier')}
      variant="text"
      isCompact
      isLoading={history.isLoadingOlder}
      onPress={history.isLoaded ? history.loadOlder : history.refresh}
    />
  );
}
