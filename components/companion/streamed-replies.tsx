import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';

import { useSocketEvent } from '@/hooks/use-socket-event';

type TextsByMessageId = Partial<Record<string, string>>;

/** The text received so far of each reply, by the id of the message that it answers. */
export const StreamedRepliesContext = createContext<TextsByMessageId>({});

/** Holds the deltas outside the list's data, so that a delta re-renders only the replies in progress. */
export function StreamedRepliesProvider({ children }: PropsWithChildren): ReactElement {
  const [texts, setTexts] = useState<TextsByMessageId>({});

  function discardText({ replyToId }: { replyToId: string | null }): void {
    setTexts((current) => Object.fromEntries(Object.entries(current).filter(([id]) => id !== replyToId)));
  }

  useSocketEvent('chat:delta', ({ replyToId, text, isCrisisGuidance }) => {
    if (replyToId === null || isCrisisGuidance) return;
    setTexts((current) => ({ ...current, [replyToId]: (current[replyToId] ?? '') + text }));
  });
  useSocketEvent('chat:done', discardText);
  useSocketEvent('chat:error', discardText);
  useSocketEvent('disconnect', () => setTexts({}));

  return <StreamedRepliesContext value={texts}>{children}</StreamedRepliesContext>;
}
