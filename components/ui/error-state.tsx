import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
