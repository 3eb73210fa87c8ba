import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

const SECTIONS = [
  { name: 'stored', icon: 'database-lock-outline' },
  { name: 'readers', icon: 'eye-outline' },
  { name: 'transfers', icon: 'cloud-upload-outline' },
  { name: 'device', icon: 'cellphone-lock' },
  { name: 'control', icon: 'tune-variant' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.policy.title')} />}>
      <Notice
        tone="success"
        icon="shield-check-outline"
        title={t('privacy.policy.promiseTitle')}
        message={t('privacy.policy.promise')}
      />
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <CardHeader
            icon={icon}
            title={t(`privacy.policy.${name}.title`)}
            titleProps={{ role: 'heading' }}
          />
          {t(`privacy.policy.${name}.points`, { returnObjects: true }).map(({ label, text }) => (
            <Column key={label}>
              <AppText variant="label">{label}</AppText>
              <AppText color="textSecondary">{text}</AppText>
            </Column>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
