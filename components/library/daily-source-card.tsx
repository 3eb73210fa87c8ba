import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { listSources } from '@/data/source-catalogue';
import { selectDailySource } from '@/domain/library/daily-source';
import { getLocalDate } from '@/domain/local-date';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useTimeZone } from '@/hooks/use-time-zone';

import { SourceQuote } from './source-quote';

export function DailySourceCard(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const localDate = getLocalDate(useNow(), useTimeZone());
  const source = profile?.madhhab && selectDailySource(listSources(), localDate, profile.madhhab);
  if (!source) return null;
  return (
    <Card>
      <AppText role="heading" variant="smallLabel" color="accent" isCentered>
        {t(`library.dailyTitles.${source.kind}`)}
      </AppText>
      <SourceQuote sourceId={source.id} />
    </Card>
  );
}
