import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import type { BlockResponse } from '@/api/endpoints.generated';
import { AppText, SINGLE_LINE } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDateFormat } from '@/hooks/use-date-format';

import { NextPageButton } from './paged-list';
import { QueryPlaceholder } from './query-placeholder';

function BlockedMemberRow({ block }: { block: BlockResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [deleteBlock] = communityApi.useDeleteBlockMutation();
  const { run, isRunning, errorMessage } = useAsyncAction();

  const alias = block.alias ?? t('community.formerMember');

  return (
    <WrappingRow>
      <Column style={{ maxWidth: '100%' }}>
        <AppText variant="heading" {...SINGLE_LINE}>
          {alias}
        </AppText>
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}
        >
          {errorMessage ??
            t('community.settings.blockedOn', { date: formatDate(block.createdAt, 'mediumDate') })}
        </AppText>
      </Column>
      <Button
        label={t('community.settings.unblock')}
        aria-label={t('community.settings.unblockAlias', { alias })}
        variant="secondary"
        isCompact
        isLoading={isRunning}
        onPress={() => run(() => deleteBlock({ blockId: block.id }).unwrap())}
      />
    </WrappingRow>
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
