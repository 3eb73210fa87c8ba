import type { ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { communityApi } from '@/api/community.api';
import { BannedState } from '@/components/community/banned-state';
import { QueryPlaceholder } from '@/components/community/query-placeholder';
import { listContentStyle } from '@/components/ui/list-screen';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useSheetSelection } from '@/hooks/use-sheet-selection';

import { ActivePartnership } from './active-partnership';
import { FormerPartners } from './former-partners';
import { MatchInvitation } from './match-invitation';
import { PartnerSheets, type PartnerSheetSelection } from './partner-sheets';
import { PendingRequest } from './pending-request';

export function PartnerPanel({ isBanned }: { isBanned: boolean }): ReactElement {
  const query = communityApi.useGetPartnershipQuery(undefined, { refetchOnMountOrArgChange: true });
  const refreshProps = usePullToRefresh(query.refetch);
  const { selection, openSheet, sheetProps } = useSheetSelection<PartnerSheetSelection>();
  const partnership = query.data;

  function renderStatus(): ReactElement {
    if (isBanned) return <BannedState />;
    if (!partnership) return <QueryPlaceholder query={query} />;
    if (partnership.expiresAt !== null) return <PendingRequest expiresAt={partnership.expiresAt} />;
    if (partnership.partner === null) return <MatchInvitation partnership={partnership} />;
    return (
      <ActivePartnership
        partnership={partnership}
        progress={partnership.partner}
        onOpenSheet={(name) => openSheet({ name, partnershipId: partnership.id })}
      />
    );
  }

  return (
    <>
      <ScrollView
        key={partnership?.status}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[listContentStyle, { gap: space.lg }]}
      >
        {renderStatus()}
        <FormerPartners
          partnerships={partnership?.formerPartnerships ?? []}
          onReport={(partnershipId) => openSheet({ name: 'reportFormer', partnershipId })}
        />
      </ScrollView>
      {selection && <PartnerSheets {...selection} {...sheetProps} />}
    </>
  );
}
