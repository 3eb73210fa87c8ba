import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, space } from '@/constants/theme';
import type { PrayerLocation } from '@/domain/prayer-location';
import { useDeviceLocation } from '@/hooks/use-device-location';
import { createStyles } from '@/hooks/use-theme';

import { CityPickerSheet } from './city-picker-sheet';

interface LocationFieldProps {
  city: string | undefined;
  onChange: (location: PrayerLocation) => void;
  error?: string | null;
}

export function LocationField({ city, onChange, error }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isLocating, failure, requestLocation, cancelRequest } = useDeviceLocation(onChange);
  const label = isLocating ? t('prayer.location.locating') : (city ?? t('prayer.location.choose'));
  const errorText = failure ? t(`prayer.location.${failure}`) : error;

  function openPicker(): void {
    cancelRequest();
    setIsPickerOpen(true);
  }

  return (
    <Column gap="sm">
      <Row style={[styles.frame, Boolean(error) && styles.invalidFrame]}>
        <Touchable
          label={label}
          accessibilityHint={t('prayer.location.search')}
          onPress={openPicker}
          style={styles.cityButton}
        >
          <Icon name="map-marker-outline" color="primary" />
          <AppText
            variant="lead"
            color={city && !isLocating ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
            style={styles.city}
          >
            {label}
          </AppText>
        </Touchable>
        <IconButton
          variant="plain"
          icon="crosshairs-gps"
          color="primary"
          label={t('prayer.location.useDevice')}
          disabled={isLocating}
          onPress={requestLocation}
        />
      </Row>
      {errorText ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorText}
        </AppText>
      ) : null}
      <CityPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} onSelect={onChange} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingEnd: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalidFrame: { borderColor: colors.danger },
  cityButton: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingVertical: space.sm,
  },
  city: { flex: 1 },
}));
