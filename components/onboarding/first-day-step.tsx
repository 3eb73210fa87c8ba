import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WhatCounts } from '@/components/accounts/what-counts';
import { ChoiceTiles } from '@/components/ui/choice-tiles';
import { DateField } from '@/components/ui/date-field';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

import { StepCard, type StepProps } from './step-card';

export function FirstDayStep({ control, draft, ...cardProps }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const now = useNow();
  const { field } = useController({ control, name: 'streakStartAt' });
  const summary =
    draft.streakStartAt === null
      ? t('accounts.onboarding.startNow')
      : t('accounts.onboarding.since', { date: formatDate(draft.streakStartAt, 'dateTime') });
  return (
    <StepCard {...cardProps} summary={summary}>
      <ChoiceTiles
        label={t('accounts.onboarding.firstDay.title')}
        options={[
          { value: 'now', label: t('accounts.onboarding.startNow') },
          { value: 'earlier', label: t('accounts.onboarding.startEarlier') },
        ]}
        value={field.value === null ? 'now' : 'earlier'}
        onChange={(choice) => field.onChange(choice === 'now' ? null : (field.value ?? now.toISOString()))}
      />
      {field.value !== null && (
        <DateField
          label={t('accounts.startDate.label')}
          mode="datetime"
          value={new Date(field.value)}
          maximumDate={now}
          onChange={(startAt) => field.onChange(startAt.toISOString())}
        />
      )}
      <WhatCounts />
    </StepCard>
  );
}
