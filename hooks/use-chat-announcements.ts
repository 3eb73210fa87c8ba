import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { splitReply } from '@/domain/chat-messages';

import { useAnnouncer } from './use-announcement';
import { useSocketEvent } from './use-socket-event';

/** Has the screen reader speak a reply once it is complete, and crisis guidance at once. */
export function useChatAnnouncements(): void {
  const { t } = useTranslation();
  const announceMessage = useAnnouncer();

  useSocketEvent('chat:delta', ({ text, isCrisisGuidance }) => {
    if (!isCrisisGuidance) return;
    // The keyboard would cover the call button.
    Keyboard.dismiss();
    announceMessage(text);
  });
  useSocketEvent('chat:done', ({ messages }) => {
    const reply = messages.find(({ role }) => role === 'assistant');
    // An announcement interrupts the previous one, and the guidance may still be playing.
    if (!reply || reply.isCrisisGuidance) return;
    const sentences = splitReply(reply.text).flatMap((part) => (part.kind === 'text' ? [part.text] : []));
    announceMessage(sentences.join(' '));
  });
  useSocketEvent('chat:error', () => announceMessage(t('companion.noReply')));
}
