import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisContacts } from '@/components/crisis/crisis-contacts';
import { EmergencyCallButton } from '@/components/crisis/emergency-call-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

const SAFETY_STEPS = [
  { name: 'distance', icon: 'shield-check-outline' },
  { name: 'company', icon: 'account-heart-outline' },
  { name: 'doctor', icon: 'stethoscope' },
] as const;

export function CrisisHelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('companion.crisis.screenTitle')} />}>
      <PageTitle title={t('companion.crisis.title')} subtitle={t('companion.crisis.callNow')} />
      <EmergencyCallButton />
      <CrisisContacts />
      <ListGroup title={t('companion.crisis.stepsTitle')} footnote={t('companion.crisis.disclaimer')}>
        {SAFETY_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`companion.crisis.steps.${name}.title`)}
            subtitle={t(`companion.crisis.steps.${name}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
