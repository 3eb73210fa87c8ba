import { useMemo } from 'react';

import { createTextSearch, parseSearchTerms } from '@/domain/journal/journal-search';
import type { CheckIn } from '@/store/records/record-types';

import { useCheckIns } from './use-synced-records';
import { useTriggerLabel } from './use-trigger-label';

/** Returns the check-ins whose text or triggers match `query`, newest first. */
export function useJournalEntries(query: string): { entries: readonly CheckIn[]; terms: string[] } {
  const checkIns = useCheckIns();
  const getTriggerLabel = useTriggerLabel();
  const searchEntries = useMemo(
    () =>
      createTextSearch([...checkIns].reverse(), ({ journal, triggers }) =>
        [journal, ...triggers.map(getTriggerLabel)].join('\n'),
      ),
    [checkIns, getTriggerLabel],
  );
  return useMemo(() => {
    const terms = parseSearchTerms(query);
    return { entries: searchEntries(terms), terms };
  }, [query, searchEntries]);
}
