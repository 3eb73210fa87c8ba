import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import type { Certificate } from '@/domain/certificate';
import { useCertificateExport } from '@/hooks/use-certificate-export';

const BUTTONS = [
  { format: 'png', labelKey: 'saveImage', icon: 'image-outline', variant: 'outline' },
  { format: 'pdf', labelKey: 'savePdf', icon: 'file-download-outline', variant: 'primary' },
] as const;

interface ExportButtonsProps {
  certificate: Certificate;
  viewRef: RefObject<View | null>;
}

export function ExportButtons({ certificate, viewRef }: ExportButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { hasAccess, exportCertificate, pendingFormat, hasFailed } = useCertificateExport(
    certificate,
    viewRef,
  );
  return (
    <>
      {hasFailed && <Notice tone="danger" message={t('milestones.certificate.exportError')} />}
      {!hasAccess && (
        <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
          {t('milestones.certificate.premium')}
        </AppText>
      )}
      <Row gap="sm" wrap>
        {BUTTONS.map(({ format, labelKey, icon, variant }) => (
          <Button
            key={format}
            label={t(`milestones.certificate.${labelKey}`)}
            icon={hasAccess ? icon : 'crown-outline'}
            variant={variant}
            isLoading={pendingFormat === format}
            disabled={pendingFormat !== null}
            onPress={() => exportCertificate(format)}
            style={{ flexGrow: 1, paddingHorizontal: space.sm }}
          />
        ))}
      </Row>
    </>
  );
}
