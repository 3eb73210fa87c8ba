import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import { ListRow } from '@/components/ui/list-row';
import { useEncouragementSender } from '@/hooks/use-encouragement-sender';
import { useIsOffline } from '@/hooks/use-is-offline';

/** Renders nothing without an active partnership, because SOS never advertises Premium. */
export function SupportRequestRow(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Reads the cache without a request, because SOS also opens with no session.
  const { data: partnership } = communityApi.endpoints.getPartnership.useQueryState();
  const { sendPreset, isSending, errorMessage } = useEncouragementSender();
  const [isSent, setIsSent] = useState(false);
  if (partnership?.status !== 'active') return null;

  function getSubtitle(): string {
    if (isSending) return t('partner.support.sending');
    if (isSent) return t('partner.support.sentHint');
    if (errorMessage !== undefined) return t('partner.support.failed');
    return t(isOffline ? 'partner.support.offline' : 'partner.support.requestHint');
  }

  return (
    <ListRow
      icon={isSent ? 'check' : 'handshake-outline'}
      tone={isSent ? 'success' : 'primary'}
      title={t(isSent ? 'partner.support.sent' : 'partner.support.request')}
      subtitle={getSubtitle()}
      disabled={isSending}
      onPress={async () => setIsSent(await sendPreset('support_request'))}
    />
  );
}
