import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { listSources } from '@/data/source-catalogue';
import { selectDailySource } from '@/domain/library/daily-source';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

import { SourceQuote } from './source-quote';

export function DailySourceCard(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const source = profile?.madhhab && selectDailySource(listSources(), today, profile.madhhab);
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
