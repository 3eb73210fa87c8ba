import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModerationActionType, ModerationCase } from '@/api/endpoints.generated';
import { RequestSheet, type RequestSheetProps } from '@/components/ui/request-sheet';

interface ModerationSheetProps extends Pick<RequestSheetProps, 'isOpen' | 'onClose' | 'sendRequest'> {
  action: ModerationActionType;
  alias: string | null;
  targetType?: ModerationCase['targetType'];
}

export function ModerationSheet({
  action,
  alias,
  targetType,
  ...sheetProps
}: ModerationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RequestSheet
      {...sheetProps}
      isDestructive={action === 'ban'}
      title={t(`moderation.actions.${action}.title`)}
      message={t(`moderation.actions.${action}.message`, {
        alias: alias ?? t('community.formerMember'),
        context: targetType,
      })}
      confirmLabel={t(`moderation.actions.${action}.confirm`)}
      successMessage={t(`moderation.actions.${action}.done`)}
    />
  );
}
