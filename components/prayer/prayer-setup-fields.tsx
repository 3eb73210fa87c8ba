import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import type { PrayerLocation } from '@/domain/prayer-location';
import { getDefaultCalcMethod } from '@/domain/prayer-methods';
import { type PrayerSetup, resolveCalcMethod } from '@/domain/prayer-setup';
import type { Madhhab } from '@/domain/source';
import { useAppDispatch } from '@/hooks/use-store';
import { storeLocationOnDevice } from '@/store/prayer/prayer-location';

import { LocationField } from './location-field';
import { MethodSheet } from './method-sheet';
import { PrayerTimesPreview } from './prayer-times-preview';

interface PrayerSetupFieldsProps {
  value: PrayerSetup;
  onChange: (value: PrayerSetup) => void;
  madhhab: Madhhab;
  error?: string | null;
}

/** The content of onboarding's prayer step: location, method and a preview of today's times. */
export function PrayerSetupFields({ value, onChange, madhhab, error }: PrayerSetupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false);
  const { location, asrMethod } = value;
  const calcMethod = resolveCalcMethod(value, madhhab);

  function changeLocation(nextLocation: PrayerLocation): void {
    onChange({ ...value, location: nextLocation });
    void dispatch(storeLocationOnDevice(nextLocation));
  }

  return (
    <Column gap="md">
      <LocationField city={location?.city} onChange={changeLocation} error={error} />
      {location && (
        <>
          <Row justify="space-between" wrap>
            <Column style={{ maxWidth: '100%' }}>
              <AppText variant="heading">{t(`prayer.methods.${calcMethod}.name`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`prayer.asr.${asrMethod}`)}
              </AppText>
            </Column>
            <Button
              variant="text"
              isCompact
              style={{ marginHorizontal: -space.sm }}
              label={t('common.change')}
              aria-label={t('prayer.method.change')}
              onPress={() => setIsMethodSheetOpen(true)}
            />
          </Row>
          <PrayerTimesPreview settings={{ ...location, calcMethod, asrMethod }} />
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t(location ? 'prayer.reminder.setupNote' : 'prayer.location.privacy')}
      </AppText>
      <MethodSheet
        isOpen={isMethodSheetOpen}
        onClose={() => setIsMethodSheetOpen(false)}
        value={{ calcMethod, asrMethod }}
        suggestedMethod={getDefaultCalcMethod(madhhab, location?.countryCode)}
        onChange={(changes) => onChange({ ...value, ...changes })}
      />
    </Column>
  );
}
