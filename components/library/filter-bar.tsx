import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { sizes, space } from '@/constants/theme';
import type { SourceFilters } from '@/domain/library/source-filters';
import { SOURCE_TOPICS } from '@/domain/source';

import { type FilterControlProps, FilterSheet } from './filter-sheet';

export function FilterBar(props: FilterControlProps): ReactElement {
  const { filters, resultCount, onChange } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = t('library.filters.summary', {
    kind: t(filters.kind === 'all' ? 'library.filters.allKinds' : `library.kinds.${filters.kind}`),
    madhhab: t(`library.madhhabs.${filters.madhhab}`),
  });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.topics}
        contentContainerStyle={styles.topicsContent}
      >
        <ChoiceChips<SourceFilters['category']>
          label={t('library.filters.topic')}
          options={[
            { value: 'all', label: t('library.all') },
            { value: 'saved', label: t('library.saved') },
            ...SOURCE_TOPICS.map((value) => ({ value, label: t(`library.topics.${value}`) })),
          ]}
          value={filters.category}
          onChange={(category) => onChange({ category })}
        />
      </ScrollView>
      <Row wrap justify="space-between" style={styles.summary}>
        <AppText aria-live="polite" variant="caption" color="textSecondary">
          {t('library.sourceCount', { count: resultCount })}
        </AppText>
        <Touchable
          label={t('library.filters.open', { summary })}
          onPress={openSheet}
          style={styles.sheetButton}
        >
          <Icon name="tune-variant" size={sizes.smallIcon} color="primary" />
          <AppText variant="smallLabel" color="primary" style={styles.sheetButtonLabel}>
            {summary}
          </AppText>
        </Touchable>
      </Row>
      <FilterSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  topics: { marginHorizontal: -space.gutter },
  topicsContent: { paddingHorizontal: space.gutter },
  summary: { columnGap: space.md },
  sheetButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  sheetButtonLabel: { flexShrink: 1 },
});
