import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import type { ModerationActionResponse, ModerationActionType } from '@/api/endpoints.generated';
import { PagedList } from '@/components/community/paged-list';
import { SINGLE_LINE } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useSheetSelection } from '@/hooks/use-sheet-selection';

import { ModerationSheet } from './moderation-sheet';

const ACTION_APPEARANCE: Record<ModerationActionType, { icon: IconName; tone: Tone }> = {
  dismiss: { icon: 'check', tone: 'success' },
  hide: { icon: 'eye-off-outline', tone: 'accent' },
  ban: { icon: 'account-cancel-outline', tone: 'danger' },
  lift_ban: { icon: 'account-check-outline', tone: 'primary' },
};

function RecordCard({
  record,
  onLift,
}: {
  record: ModerationActionResponse;
  onLift?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const alias = record.alias ?? t('community.formerMember');
  const action = t(`moderation.actions.${record.action}.done`);
  const details = [
    record.moderatorAlias === null
      ? action
      : t('moderation.record.byModerator', { action, moderator: record.moderatorAlias }),
    record.reason && t(`community.report.reasons.${record.reason}`),
    formatDate(record.createdAt, 'dateTime'),
  ];

  return (
    <Card role="article">
      <CardHeader
        {...ACTION_APPEARANCE[record.action]}
        title={alias}
        titleProps={SINGLE_LINE}
        subtitle={details.filter(Boolean).join('\n')}
      />
      {onLift && (
        <Button
          label={t('moderation.record.lift')}
          aria-label={t('moderation.record.liftAlias', { alias })}
          variant="secondary"
          isCompact
          onPress={onLift}
        />
      )}
    </Card>
  );
}

/** Lists the bans in force, or every recorded action. */
export function ModerationRecords({ kind }: { kind: 'bans' | 'actions' }): ReactElement {
  const { t } = useTranslation();
  const query = communityApi.useModerationRecordsInfiniteQuery(kind);
  const [liftBan] = communityApi.useLiftBanMutation();
  const { selection: ban, openSheet, sheetProps } = useSheetSelection<ModerationActionResponse>();

  return (
    <>
      <PagedList<ModerationActionResponse>
        query={query}
        emptyState={
          <EmptyState
            icon="history"
            title={t(`moderation.empty.${kind}.title`)}
            message={t(`moderation.empty.${kind}.message`)}
          />
        }
        renderItem={(record) => (
          <RecordCard record={record} onLift={kind === 'bans' ? (): void => openSheet(record) : undefined} />
        )}
      />
      {ban && (
        <ModerationSheet
          {...sheetProps}
          action="lift_ban"
          alias={ban.alias}
          sendRequest={() => liftBan({ banId: ban.id }).unwrap()}
        />
      )}
    </>
  );
}
