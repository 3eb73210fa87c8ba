import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditScreen } from '@/components/accounts/edit-screen';
import { DateField } from '@/components/ui/date-field';
import { isStreakStartValid } from '@/domain/streak-history';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { useStreaks } from '@/hooks/use-streaks';

export function EditStartDateScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const now = useNow();
  const streaks = useStreaks();
  const [chosenStartAt, setChosenStartAt] = useState<Date | null>(null);
  const startAt = chosenStartAt ?? new Date(streaks[0]?.startAt ?? now);
  const latestStartAt = new Date(streaks[0]?.endAt ?? now);
  const isValid = isStreakStartValid(streaks, startAt);

  return (
    <EditScreen
      title={t('accounts.startDate.label')}
      description={t('accounts.startDate.description')}
      isDirty={chosenStartAt !== null}
      buildWrite={() => (isValid ? { type: 'correctStreakStart', startAt: startAt.toISOString() } : null)}
    >
      <DateField
        label={t('accounts.startDate.label')}
        mode="datetime"
        value={startAt}
        maximumDate={latestStartAt}
        onChange={setChosenStartAt}
        error={
          isValid ? null : t('accounts.startDate.tooLate', { date: formatDate(latestStartAt, 'dateTime') })
        }
      />
    </EditScreen>
  );
}
