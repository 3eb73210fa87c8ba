import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatternCard } from '@/components/patterns/pattern-card';
import { PlansRow } from '@/components/plans/plans-row';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { MIN_EVENT_COUNT } from '@/domain/programme/patterns';
import { usePatterns } from '@/hooks/use-patterns';

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patterns = usePatterns();
  return (
    <Screen gap="md" header={<ScreenHeader title={t('programme.patterns.title')} />}>
      {patterns.length > 0 ? (
        <AppText color="textSecondary">{t('programme.patterns.description')}</AppText>
      ) : (
        <EmptyState
          icon="chart-bar"
          title={t('programme.patterns.empty.title')}
          message={t('programme.patterns.empty.message', { count: MIN_EVENT_COUNT })}
          action={{
            label: t('programme.patterns.empty.action'),
            onPress: () => navigation.navigate('CheckIn'),
          }}
        />
      )}
      {patterns.map((pattern) => (
        <PatternCard key={pattern.kind} pattern={pattern} />
      ))}
      <ListGroup>
        <PlansRow />
      </ListGroup>
    </Screen>
  );
}
