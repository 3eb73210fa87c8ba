import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AccountSafetyRow,
  AliasRow,
  DevicesRow,
  StartDateRow,
  WhyRow,
} from '@/components/accounts/account-rows';
import { MadhhabRow } from '@/components/accounts/madhhab-row';
import { SignOutRow } from '@/components/accounts/sign-out-row';
import { SubscriptionRow } from '@/components/billing/subscription-row';
import { CheckInReminderRow } from '@/components/check-in/check-in-reminder-row';
import { CommunitySettingsRows } from '@/components/community/community-settings-rows';
import { HardestHourReminderRow } from '@/components/patterns/hardest-hour-reminder-row';
import { PlansRow } from '@/components/plans/plans-row';
import { TrustedPersonRow } from '@/components/plans/trusted-person-row';
import { PrayerSettingsRows } from '@/components/prayer/prayer-settings-rows';
import { AccountDataGroup } from '@/components/privacy/account-data-group';
import { PrivacyRows } from '@/components/privacy/privacy-rows';
import { AppearanceRow } from '@/components/settings/appearance-row';
import { SyncRow } from '@/components/sync/sync-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen gap="gutter" header={<ScreenHeader title={t('settings.title')} />}>
      <ListGroup title={t('settings.sections.account')}>
        <AccountSafetyRow />
        <SubscriptionRow />
      </ListGroup>
      <ListGroup title={t('settings.sections.journey')}>
        <AliasRow />
        <WhyRow />
        <StartDateRow />
        <CheckInReminderRow />
      </ListGroup>
      <ListGroup title={t('settings.sections.plan')}>
        <PlansRow />
        <TrustedPersonRow />
        <HardestHourReminderRow />
      </ListGroup>
      <ListGroup title={t('settings.sections.faith')}>
        <PrayerSettingsRows />
        <MadhhabRow />
      </ListGroup>
      <ListGroup title={t('settings.sections.community')}>
        <CommunitySettingsRows />
      </ListGroup>
      <ListGroup title={t('settings.sections.privacy')}>
        <PrivacyRows />
        <DevicesRow />
      </ListGroup>
      <AccountDataGroup />
      <ListGroup title={t('settings.sections.app')}>
        <AppearanceRow />
        <SyncRow />
        <ListRow
          icon="information-outline"
          title={t('library.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
