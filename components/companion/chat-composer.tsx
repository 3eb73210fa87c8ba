import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { sizes, space } from '@/constants/theme';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/chat-messages';
import { countCharacters } from '@/domain/text';
import { useCompanionName } from '@/hooks/use-companion-name';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsOffline } from '@/hooks/use-is-offline';
import { chatDraft } from '@/store/companion/chat-storage';

import { StarterPrompts } from './starter-prompts';

const MAX_INPUT_HEIGHT = 116;

interface ChatComposerProps {
  hasMessages: boolean;
  onSend: (text: string) => void;
}

export function ChatComposer({ hasMessages, onSend }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('companion.inputLabel', { name: useCompanionName() });
  const isOffline = useIsOffline();
  const [draft, setDraft] = useDeviceValue(chatDraft);
  const hasRoomForStarters = !useIsCompactScreen() || !hasMessages;
  const text = draft.trim();
  const canSend = !isOffline && text !== '' && countCharacters(text) <= MAX_CHAT_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(text);
    void setDraft('');
  }

  return (
    <Column gap="xs">
      {draft === '' && !isOffline && hasRoomForStarters && <StarterPrompts onSelect={onSend} />}
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        value={draft}
        onChangeText={(value) => void setDraft(value)}
        multiline
        maxCharacters={MAX_CHAT_MESSAGE_LENGTH}
        style={[styles.input, draft === '' && styles.emptyInput]}
        trailing={
          <IconButton
            icon="arrow-up"
            label={t('companion.send')}
            variant="primary"
            disabled={!canSend}
            onPress={sendDraft}
            style={styles.sendButton}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.field, maxHeight: MAX_INPUT_HEIGHT },
  emptyInput: { paddingBottom: 0 },
  sendButton: { alignSelf: 'flex-end', marginBottom: space.xs },
});
