import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import { ReportSheet } from '@/components/community/report-sheet';
import { RequestSheet } from '@/components/ui/request-sheet';
import { useMatchRequest } from '@/hooks/use-match-request';

export type PartnerSheetName = 'end' | 'rematch' | 'report' | 'reportFormer';

export interface PartnerSheetSelection {
  name: PartnerSheetName;
  partnershipId: string | null;
}

interface PartnerSheetsProps extends PartnerSheetSelection {
  isOpen: boolean;
  onClose: () => void;
}

export function PartnerSheets({ name, partnershipId, ...sheetProps }: PartnerSheetsProps): ReactElement {
  const { t } = useTranslation();
  const [endPartnership] = communityApi.useEndPartnershipMutation();
  const [reportPartner] = communityApi.useReportPartnerMutation();
  const requestMatch = useMatchRequest();

  if (name === 'report' || name === 'reportFormer') {
    return (
      <ReportSheet
        {...sheetProps}
        title={t('partner.report.title')}
        message={t(name === 'report' ? 'partner.report.activeMessage' : 'partner.report.formerMessage')}
        sendReport={(reason) => reportPartner({ partnerReportRequest: { reason, partnershipId } }).unwrap()}
      />
    );
  }

  const isRematch = name === 'rematch';
  return (
    <RequestSheet
      {...sheetProps}
      isDestructive={!isRematch}
      title={t(isRematch ? 'partner.inactive.confirmTitle' : 'partner.end.title')}
      message={t('partner.end.message')}
      confirmLabel={t(isRematch ? 'partner.inactive.confirm' : 'partner.end.confirm')}
      successMessage={t('partner.end.done')}
      sendRequest={async () => {
        await endPartnership().unwrap();
        if (isRematch) await requestMatch();
      }}
    />
  );
}
