import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useReminderPause } from '@/hooks/use-reminder-pause';
import { useToday } from '@/hooks/use-today';

export function ExcusedOptions(): ReactElement {
  const { t } = useTranslation();
  const { includesNextDate, setIncludesNextDate } = useReminderPause(useToday());
  return (
    <ListGroup footnote={t('journal.checkIn.excusedHint')}>
      <ToggleRow
        title={t('journal.checkIn.pauseTomorrow')}
        value={includesNextDate}
        onChange={setIncludesNextDate}
      />
    </ListGroup>
  );
}
