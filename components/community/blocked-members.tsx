import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import type { BlockResponse } from '@/api/endpoints.generated';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { NextPageButton } from './paged-list';
import { QueryPlaceholder } from './query-placeholder';

function BlockedMemberRow({ block }: { block: BlockResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [deleteBlock] = communityApi.useDeleteBlockMutation();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const isLargeText = useIsLargeText();
  const alias = block.alias ?? t('community.formerMember');
  const unblockLabel = t('community.settings.unblockAlias', { alias });
  const unblockMember = (): Promise<boolean> => run(() => deleteBlock({ blockId: block.id }).unwrap());

  return (
    <ListRow
      title={alias}
      subtitle={
        errorMessage ?? t('community.settings.blockedOn', { date: formatDate(block.createdAt, 'mediumDate') })
      }
      trailing={
        isLargeText ? (
          <IconButton
            icon="account-check-outline"
            label={unblockLabel}
            disabled={isRunning}
            onPress={unblockMember}
          />
        ) : (
          <Button
            label={t('community.settings.unblock')}
            aria-label={unblockLabel}
            variant="secondary"
            isCompact
            isLoading={isRunning}
            onPress={unblockMember}
          />
        )
      }
    />
  );
}

export function BlockedMembers(): ReactElement {
  const { t } = useTranslation();
  const query = communityApi.useBlocksInfiniteQuery();
  const blocks = query.data?.pages.flatMap((page) => page.items);
  if (!blocks) return <QueryPlaceholder query={query} />;

  return (
    <ListGroup title={t('community.settings.blocked')}>
      {blocks.length === 0 && (
        <ListRow
          icon="account-check-outline"
          title={t('community.settings.nobodyBlocked')}
          subtitle={t('community.settings.nobodyBlockedHint')}
        />
      )}
      {blocks.map((block) => (
        <BlockedMemberRow key={block.id} block={block} />
      ))}
      <NextPageButton query={query} />
    </ListGroup>
  );
}
