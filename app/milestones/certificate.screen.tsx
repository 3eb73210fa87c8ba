import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CertificateCard } from '@/components/milestones/certificate-card';
import { ExportButtons } from '@/components/milestones/export-buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { MilestoneDays } from '@/domain/milestones';
import { useCertificate } from '@/hooks/use-certificate';

export function CertificateScreen({ route }: StaticScreenProps<{ days: MilestoneDays }>): ReactElement {
  const { t } = useTranslation();
  const { days } = route.params;
  const certificate = useCertificate(days);
  const viewRef = useRef<View>(null);

  return (
    <Screen
      header={<ScreenHeader title={t('milestones.certificate.title')} />}
      footer={certificate && <ExportButtons certificate={certificate} viewRef={viewRef} />}
    >
      {certificate ? (
        <View ref={viewRef} collapsable={false}>
          <CertificateCard {...certificate} />
        </View>
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t('milestones.certificate.locked.title')}
          message={t('milestones.certificate.locked.message', { days })}
        />
      )}
    </Screen>
  );
}
