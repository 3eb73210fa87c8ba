import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { getSource } from '@/data/source-catalogue';
import { useCitationLabel } from '@/hooks/use-citation-label';

export interface CitationChipProps {
  sourceId: string;
  /** Called before the source screen opens, for example to close the enclosing sheet. */
  onOpen?: () => void;
}

export function CitationChip({ sourceId, onOpen }: CitationChipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = useCitationLabel(getSource(sourceId));

  function openSource(): void {
    onOpen?.();
    navigation.navigate('Source', { sourceId });
  }

  return (
    <Chip
      label={label}
      accessibilityHint={t('library.openSourceHint')}
      icon="book-open-variant"
      iconColor="accent"
      trailingIcon="chevron-right"
      onPress={openSource}
    />
  );
}
