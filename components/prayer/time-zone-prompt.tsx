import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { usePrayerSettingsActions } from '@/hooks/use-prayer-settings';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTimeZone } from '@/hooks/use-time-zone';
import { confirmLocation, selectIsLocationStale } from '@/store/prayer/prayer-location';

import { CityPickerSheet } from './city-picker-sheet';

/** Asks whether the city changed with the device's time zone. It is inline so that it never covers SOS. */
export function TimeZonePrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const city = useProfile()?.city ?? t('prayer.location.unnamed');
  const deviceTimeZone = useTimeZone();
  const isStale = useAppSelector((state) => selectIsLocationStale(state, deviceTimeZone, new Date()));
  const { changeLocation } = usePrayerSettingsActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {isStale && (
        <Card tone="accent">
          <Row gap="md" align="flex-start">
            {!isLargeText && <Icon name="airplane" color="accent" />}
            <Column flex={1}>
              <AppText variant="heading">{t('prayer.travel.title')}</AppText>
              <AppText>{t('prayer.travel.message', { city })}</AppText>
            </Column>
          </Row>
          <Row gap="sm" justify="flex-end" wrap>
            <Button
              isCompact
              variant="text"
              label={t('prayer.travel.keep')}
              onPress={() => dispatch(confirmLocation())}
            />
            <Button isCompact label={t('prayer.travel.update')} onPress={() => setIsPickerOpen(true)} />
          </Row>
        </Card>
      )}
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={changeLocation}
      />
    </>
  );
}
