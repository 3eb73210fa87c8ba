import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useCommunitySettings } from '@/hooks/use-community-settings';
import { useUserSex } from '@/hooks/use-user-sex';

export function SharingSummary({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const sex = useUserSex();
  const { sharesPrayerCounts, isConfirmed, updateSettings } = useCommunitySettings();

  return (
    <ListGroup title={title} footnote={t('partner.sharing.footnote')}>
      <ListRow
        icon="eye-outline"
        tone="success"
        title={t(`partner.sharing.visible.${sex}`)}
        subtitle={t(sharesPrayerCounts ? 'partner.sharing.withPrayers' : 'partner.sharing.withoutPrayers')}
      />
      <ListRow
        icon="eye-off-outline"
        title={t(`partner.sharing.hidden.${sex}`)}
        subtitle={t('partner.sharing.hiddenItems')}
      />
      <ToggleRow
        icon="mosque-outline"
        tone="accent"
        title={t('partner.sharing.prayers')}
        subtitle={t(`partner.sharing.prayersHint.${sex}`)}
        value={sharesPrayerCounts}
        disabled={!isConfirmed}
        onChange={(value) => updateSettings({ sharesPrayerCounts: value })}
      />
    </ListGroup>
  );
}
