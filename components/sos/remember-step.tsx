import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceQuote } from '@/components/library/source-quote';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { radii, space } from '@/constants/theme';
import { SOS_REMEMBER_AYAH_IDS } from '@/data/featured-sources';
import { getWeekday } from '@/domain/local-date';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

const LONG_WHY_LENGTH = 140;

export function RememberStep(): ReactElement {
  const { t } = useTranslation();
  const whyText = useProfile()?.whyText ?? '';
  const weekday = getWeekday(useToday());
  const hasWhy = whyText !== '';
  return (
    <>
      <Card style={{ gap: space.sm, padding: space.gutter, borderRadius: radii.feature }}>
        <AppText variant="smallLabel" color="accent" isCentered>
          {t(hasWhy ? 'sos.remember.whyLabel' : 'sos.remember.defaultLabel')}
        </AppText>
        <AppText variant={whyText.length > LONG_WHY_LENGTH ? 'label' : 'subtitle'} isCentered>
          {hasWhy ? whyText : t('sos.remember.defaultWhy')}
        </AppText>
      </Card>
      <SourceQuote sourceId={SOS_REMEMBER_AYAH_IDS[weekday] ?? SOS_REMEMBER_AYAH_IDS[0]} />
    </>
  );
}
