import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import type { ChatMessage } from '@/domain/chat-messages';
import { useIsOffline } from '@/hooks/use-is-offline';

import { ChatBubble } from './chat-bubble';

export interface UserMessageProps {
  message: ChatMessage;
  onRetry: (message: ChatMessage) => void;
}

export function UserMessage({ message, onRetry }: UserMessageProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Column>
      <ChatBubble author="user">
        <AppText selectable color="onPrimary" aria-label={`${t('companion.you')}: ${message.text}`}>
          {message.text}
        </AppText>
      </ChatBubble>
      {message.status === 'failed' && (
        <Row wrap justify="flex-end">
          <AppText variant="caption" color="textSecondary">
            {t('companion.noReply')}
          </AppText>
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="text"
            isCompact
            disabled={isOffline}
            onPress={() => onRetry(message)}
          />
        </Row>
      )}
    </Column>
  );
}
