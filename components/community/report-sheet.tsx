import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason } from '@/api/endpoints.generated';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/radio-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useSheetRequest } from '@/hooks/use-sheet-request';

const REPORT_REASONS: readonly ReportReason[] = ['spam', 'explicit', 'harassment', 'self_harm', 'other'];

interface ReportSheetProps extends Omit<SheetProps, 'children'> {
  sendReport: (reason: ReportReason) => Promise<unknown>;
}

export function ReportSheet({ sendReport, onClose, ...sheetProps }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const { submit, close, isRunning, errorMessage } = useSheetRequest(t('community.report.done'), () => {
    setSelectedReason(null);
    onClose();
  });

  return (
    <Sheet {...sheetProps} onClose={close}>
      <View role="radiogroup" aria-label={t('community.report.reasonLabel')}>
        <ListGroup>
          {REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              title={t(`community.report.reasons.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          ))}
        </ListGroup>
      </View>
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('community.report.confirm')}
        disabled={selectedReason === null}
        isLoading={isRunning}
        onPress={() => selectedReason && submit(() => sendReport(selectedReason))}
      />
    </Sheet>
  );
}
