import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceQuote } from '@/components/library/source-quote';
import { AppText } from '@/components/ui/app-text';
import { findSource } from '@/data/source-catalogue';
import { type ReplyPart, splitReply } from '@/domain/chat-messages';

import { ChatBubble } from './chat-bubble';

export function CompanionReply({ text }: { text: string }): ReactElement {
  return (
    <ChatBubble author="assistant">
      {splitReply(text).map((part, index) => (
        <CompanionReplyPart key={index} part={part} />
      ))}
    </ChatBubble>
  );
}

function CompanionReplyPart({ part }: { part: ReplyPart }): ReactElement {
  const { t } = useTranslation();
  if (part.kind === 'text') return <AppText selectable>{part.text}</AppText>;
  if (findSource(part.sourceId)) return <SourceQuote sourceId={part.sourceId} isCompact />;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('companion.unknownSource')}
    </AppText>
  );
}
