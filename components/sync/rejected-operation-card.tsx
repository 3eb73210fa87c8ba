import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { CopyButton } from '@/components/ui/copy-button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column, Row } from '@/components/ui/layout';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDateFormat } from '@/hooks/use-date-format';
import { getErrorMessageKey } from '@/hooks/use-error-message';
import { useAppDispatch } from '@/hooks/use-store';
import { discardOperation, retryOperation } from '@/store/outbox/dead-letter-queue';
import { getTypedText, type Operation } from '@/store/outbox/operation';

export function RejectedOperationCard({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const typedText = getTypedText(operation.write);

  function confirmDiscard(): void {
    setIsDiscardOpen(false);
    void run(() => dispatch(discardOperation(operation)));
  }

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading">
          {t(`sync.writes.${operation.write.type}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(operation.createdAt, 'dateTime')}
        </AppText>
      </Column>
      <AppText variant="smallLabel" color="accent">
        {t(getErrorMessageKey(operation.rejectionCode ?? 'unknown'))}
      </AppText>
      {typedText !== '' && (
        <>
          <AppText selectable>{typedText}</AppText>
          <CopyButton label={t('sync.copy')} text={typedText} confirmation={t('sync.copied')} />
        </>
      )}
      <ErrorNotice message={errorMessage} />
      <Row gap="sm" justify="space-between" wrap>
        <Button
          variant="text"
          isCompact
          label={t('common.retry')}
          disabled={isRunning}
          onPress={() => run(() => dispatch(retryOperation(operation)))}
        />
        <Button
          variant="text"
          isCompact
          label={t('sync.discard')}
          disabled={isRunning}
          onPress={() => setIsDiscardOpen(true)}
        />
      </Row>
      <ConfirmSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        confirmLabel={t('sync.discardConfirm')}
        isDestructive
        onConfirm={confirmDiscard}
      />
    </Card>
  );
}
