import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { MAX_POST_LENGTH } from '@/domain/feed';
import { countCharacters } from '@/domain/text';
import { useDeviceValue } from '@/hooks/use-device-value';
import { postDraft } from '@/store/community/post-draft';

interface PostDraftFieldProps {
  isEditable: boolean;
  error: string | undefined;
  onEdit: () => void;
}

export function PostDraftField({ isEditable, error, onEdit }: PostDraftFieldProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useDeviceValue(postDraft);

  return (
    <TextField
      label={t('community.composer.label')}
      isLabelHidden
      placeholder={t('community.composer.placeholder')}
      hint={t('community.composer.guidelines')}
      // Over the limit, the field's own message gives the excess.
      error={countCharacters(draft.text) > MAX_POST_LENGTH ? undefined : error}
      value={draft.text}
      onChangeText={(text) => {
        onEdit();
        void setDraft({ text });
      }}
      maxCharacters={MAX_POST_LENGTH}
      readOnly={!isEditable}
      multiline
      autoFocus
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
