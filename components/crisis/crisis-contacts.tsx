import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MOBILE_EMERGENCY_NUMBER } from '@/domain/emergency-regions';
import { useDialNumber } from '@/hooks/use-dial-number';
import { useEmergencyRegion } from '@/hooks/use-emergency-region';

/** The numbers beside the main emergency number: the region's helpline, and one for use abroad. */
export function CrisisContacts(): ReactElement | null {
  const { t } = useTranslation();
  const dialNumber = useDialNumber();
  const { helpline, emergencyNumber = MOBILE_EMERGENCY_NUMBER } = useEmergencyRegion() ?? {};
  const hasRegionalNumber = emergencyNumber !== MOBILE_EMERGENCY_NUMBER;

  if (!helpline && !hasRegionalNumber) return null;
  return (
    <ListGroup title={t('companion.crisis.otherNumbers')}>
      {helpline && (
        <ListRow
          icon="phone-in-talk-outline"
          tone="success"
          title={helpline.name}
          subtitle={t('companion.crisis.helpline', { phoneNumber: helpline.number })}
          onPress={() => dialNumber(helpline.number)}
        />
      )}
      {hasRegionalNumber && (
        <ListRow
          icon="earth"
          title={t('companion.crisis.abroadTitle')}
          subtitle={t('companion.crisis.abroad', { phoneNumber: MOBILE_EMERGENCY_NUMBER })}
          onPress={() => dialNumber(MOBILE_EMERGENCY_NUMBER)}
        />
      )}
    </ListGroup>
  );
}
