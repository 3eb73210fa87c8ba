import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { LocalDate } from '@/domain/local-date';
import { useEntryDescription } from '@/hooks/use-entry-description';
import type { CheckIn } from '@/store/records/record-types';

import { EntrySummary } from './entry-summary';

export function EntryDetails({ checkIn, today }: { checkIn: CheckIn; today: LocalDate }): ReactElement {
  const description = useEntryDescription(checkIn, today);
  return (
    <Card>
      <EntrySummary mood={checkIn.mood} {...description} />
      {checkIn.journal !== null && (
        <AppText variant="lead" selectable>
          {checkIn.journal}
        </AppText>
      )}
    </Card>
  );
}
