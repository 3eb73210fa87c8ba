import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CrisisGuidanceCard } from '@/components/crisis/crisis-guidance-card';
import { Column } from '@/components/ui/layout';
import { space } from '@/constants/theme';

import { ChatTimestamp } from './chat-timestamp';
import { CompanionReply } from './companion-reply';
import { PendingReply } from './pending-reply';
import { UserMessage, type UserMessageProps } from './user-message';

export const ChatMessageRow = memo(function ChatMessageRow({
  message,
  hasTimestamp,
  onRetry,
}: UserMessageProps & { hasTimestamp: boolean }): ReactElement {
  return (
    <Column gap="sm" style={styles.row}>
      {hasTimestamp && <ChatTimestamp createdAt={message.createdAt} />}
      <MessageContent message={message} onRetry={onRetry} />
    </Column>
  );
});

function MessageContent({ message, onRetry }: UserMessageProps): ReactElement {
  if (message.replyToId === null) return <UserMessage message={message} onRetry={onRetry} />;
  if (message.isCrisisGuidance) return <CrisisGuidanceCard />;
  if (message.status === 'pending') return <PendingReply replyToId={message.replyToId} />;
  return <CompanionReply text={message.text} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xs },
});
