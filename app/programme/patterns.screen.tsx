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
import { usePlanSuggestions } from '@/hooks/use-plan-suggestions';

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patterns = usePatterns();
  const { suggestPlanForPattern } = usePlanSuggestions();
  // Late hours and the "Late night" trigger yield the same plan, which is suggested once.
  const suggestions = patterns
    .map(suggestPlanForPattern)
    .map((plan, index, plans) =>
      plans.findIndex((other) => other?.trigger === plan?.trigger) === index ? plan : null,
    );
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
      {patterns.map((pattern, index) => (
        <PatternCard key={pattern.kind} pattern={pattern} suggestion={suggestions[index] ?? null} />
      ))}
      <ListGroup>
        <PlansRow />
      </ListGroup>
    </Screen>
  );
}
