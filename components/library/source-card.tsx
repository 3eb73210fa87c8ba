import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { space } from '@/constants/theme';
import type { Source } from '@/domain/source';
import { useCitationLabel } from '@/hooks/use-citation-label';

import { BookmarkButton } from './bookmark-button';
import { SourceArabic } from './source-arabic';
import { SourceKindBadge } from './source-kind-badge';

export const SourceCard = memo(function SourceCard({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const citation = useCitationLabel(source);
  return (
    <View>
      <PressableCard
        label={`${citation}. ${source.translation}`}
        accessibilityHint={t('library.openSourceHint')}
        onPress={() => navigation.navigate('Source', { sourceId: source.id })}
        style={styles.card}
      >
        <SourceKindBadge kind={source.kind} />
        <SourceArabic source={source} fontSize={22} />
        {source.kind === 'dua' && <AppText color="primary">{source.transliteration}</AppText>}
        <AppText>{source.translation}</AppText>
        <AppText variant="smallLabel" color="textSecondary">
          {citation}
        </AppText>
      </PressableCard>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <BookmarkButton source={source} variant="plain" style={styles.bookmark} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  bookmark: { position: 'absolute', top: space.sm, end: space.xs },
});
