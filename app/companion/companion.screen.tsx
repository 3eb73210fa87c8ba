import type { ReactElement } from 'react';

import { ChatComposer } from '@/components/companion/chat-composer';
import { ChatFootnote } from '@/components/companion/chat-footnote';
import { ChatHeader } from '@/components/companion/chat-header';
import { ChatList } from '@/components/companion/chat-list';
import { ChatPlaceholder } from '@/components/companion/chat-placeholder';
import { StreamedRepliesProvider } from '@/components/companion/streamed-replies';
import { ListScreen } from '@/components/ui/list-screen';
import { useChat } from '@/hooks/use-chat';
import { useChatAnnouncements } from '@/hooks/use-chat-announcements';

export function CompanionScreen(): ReactElement {
  const chat = useChat();
  const hasMessages = chat.messages.length > 0;
  useChatAnnouncements();

  return (
    <ListScreen
      header={<ChatHeader hasMessages={hasMessages} onClear={chat.history.clear} />}
      footer={
        <>
          <ChatComposer hasMessages={hasMessages} onSend={chat.sendMessage} />
          <ChatFootnote />
        </>
      }
    >
      <StreamedRepliesProvider>
        {hasMessages ? <ChatList chat={chat} /> : <ChatPlaceholder history={chat.history} />}
      </StreamedRepliesProvider>
    </ListScreen>
  );
}
