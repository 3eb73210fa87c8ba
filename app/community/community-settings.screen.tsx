import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import { BlockedMembers } from '@/components/community/blocked-members';
import { QueryPlaceholder } from '@/components/community/query-placeholder';
import { SharingSummary } from '@/components/partner/sharing-summary';
import { ListGroup } from '@/components/ui/list-group';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useCommunitySettings } from '@/hooks/use-community-settings';
import { useUserSex } from '@/hooks/use-user-sex';

export function CommunitySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const sex = useUserSex();
  const query = communityApi.useGetCommunitySettingsQuery();
  const { isFeedSameSex, isConfirmed, updateSettings } = useCommunitySettings();

  return (
    <Screen header={<ScreenHeader title={t('community.settings.title')} />}>
      <OfflineBanner />
      {query.data ? (
        <>
          <ListGroup title={t('community.sections.feed')} footnote={t('community.settings.sameSexFootnote')}>
            <ToggleRow
              icon="account-multiple-outline"
              title={t(`community.settings.sameSex.${sex}`)}
              subtitle={t('community.settings.sameSexHint')}
              value={isFeedSameSex}
              disabled={!isConfirmed}
              onChange={(value) => updateSettings({ isFeedSameSex: value })}
            />
          </ListGroup>
          <SharingSummary title={t('community.sections.partner')} />
          <BlockedMembers />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
