import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Column } from '@/components/ui/layout';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import type { SourceFilters } from '@/domain/library/source-filters';
import { SOURCE_KINDS } from '@/domain/source';

const MADHHAB_FILTERS = ['sunni', 'shia', 'both'] as const;

export interface FilterControlProps {
  filters: SourceFilters;
  resultCount: number;
  onChange: (changes: Partial<SourceFilters>) => void;
}

export function FilterSheet({
  filters,
  resultCount,
  onChange,
  isOpen,
  onClose,
}: FilterControlProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('library.filters.title')}>
      <Column gap="xs">
        <AppText variant="label">{t('library.filters.kind')}</AppText>
        <ChoiceChips<SourceFilters['kind']>
          wrap
          label={t('library.filters.kind')}
          options={[
            { value: 'all', label: t('library.filters.allKinds') },
            ...SOURCE_KINDS.map((value) => ({ value, label: t(`library.kinds.${value}`) })),
          ]}
          value={filters.kind}
          onChange={(kind) => onChange({ kind })}
        />
      </Column>
      <Column gap="xs">
        <AppText variant="label">{t('library.filters.madhhab')}</AppText>
        <ChoiceChips
          wrap
          label={t('library.filters.madhhab')}
          options={MADHHAB_FILTERS.map((value) => ({ value, label: t(`library.madhhabs.${value}`) }))}
          value={filters.madhhab}
          onChange={(madhhab) => onChange({ madhhab })}
        />
        <AppText variant="caption" color="textSecondary">
          {t('library.filters.madhhabHint')}
        </AppText>
      </Column>
      <Button label={t('library.filters.showResults', { count: resultCount })} onPress={onClose} />
    </Sheet>
  );
}
