import { type RefObject, useState } from 'react';
import type { View } from 'react-native';

import { fontAssets } from '@/constants/fonts';
import { fontFamilies } from '@/constants/theme';
import {
  buildCertificateHtml,
  type Certificate,
  CERTIFICATE_PAGE_SIZE,
  type CertificateFonts,
} from '@/domain/certificate';

import { useAsyncAction } from './use-async-action';
import { useFeatureAccess } from './use-feature-access';
import { useServices } from './use-services';

type ExportFormat = 'png' | 'pdf';

interface CertificateExport {
  hasAccess: boolean;
  /** Opens the share sheet, or the paywall when `hasAccess` is false. */
  exportCertificate: (format: ExportFormat) => Promise<void>;
  pendingFormat: ExportFormat | null;
  hasFailed: boolean;
}

export function useCertificateExport(
  certificate: Certificate,
  viewRef: RefObject<View | null>,
): CertificateExport {
  const { files } = useServices();
  const { hasAccess, openPaywall } = useFeatureAccess('certificateExport');
  const { run, errorMessage } = useAsyncAction();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);

  function readFont(name: keyof CertificateFonts): Promise<string> {
    return files.readAssetAsBase64(fontAssets[fontFamilies[name]]);
  }

  async function sharePdf(fileName: string): Promise<void> {
    const html = buildCertificateHtml(certificate, {
      regular: await readFont('regular'),
      extraBold: await readFont('extraBold'),
      quran: await readFont('quran'),
    });
    await files.sharePdf({ fileName, html, ...CERTIFICATE_PAGE_SIZE });
  }

  async function exportCertificate(format: ExportFormat): Promise<void> {
    if (!hasAccess) return openPaywall();
    const fileName = `certificate-${certificate.days}.${format}`;
    setPendingFormat(format);
    await run(() => (format === 'pdf' ? sharePdf(fileName) : files.shareViewImage({ fileName, viewRef })));
    setPendingFormat(null);
  }

  return { hasAccess, exportCertificate, pendingFormat, hasFailed: errorMessage !== undefined };
}
