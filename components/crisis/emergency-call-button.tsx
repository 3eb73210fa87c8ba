import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { MOBILE_EMERGENCY_NUMBER } from '@/domain/emergency-regions';
import { useDialNumber } from '@/hooks/use-dial-number';
import { useEmergencyRegion } from '@/hooks/use-emergency-region';

export function EmergencyCallButton(): ReactElement {
  const { t } = useTranslation();
  const region = useEmergencyRegion();
  const dialNumber = useDialNumber();
  const phoneNumber = region?.emergencyNumber ?? MOBILE_EMERGENCY_NUMBER;
  return (
    <Column gap="xs">
      <Button
        icon="phone"
        label={t('companion.crisis.call', { phoneNumber })}
        onPress={() => dialNumber(phoneNumber)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {region
          ? t('companion.crisis.regionalNumber', { regionName: region.name })
          : t('companion.crisis.mobileNumber')}
      </AppText>
    </Column>
  );
}
