import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PostDraftField } from '@/components/community/post-draft-field';
import { CrisisGuidanceCard } from '@/components/crisis/crisis-guidance-card';
import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCommunitySettings } from '@/hooks/use-community-settings';
import { usePostComposer } from '@/hooks/use-post-composer';
import { useProfile } from '@/hooks/use-profile';
import { useUserSex } from '@/hooks/use-user-sex';

export function ComposePostScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alias = useProfile()?.alias ?? '';
  const sex = useUserSex();
  const { isFeedSameSex } = useCommunitySettings();
  const { status, errorMessage, publish, resumeEditing, clearError } = usePostComposer();

  if (status === 'crisisPublished' || status === 'crisisRejected') {
    const isPublished = status === 'crisisPublished';
    return (
      <Screen
        header={<ScreenHeader isModal title={t('community.composer.crisisTitle')} />}
        footer={
          <Button
            label={t(isPublished ? 'common.done' : 'community.composer.returnToDraft')}
            variant="secondary"
            onPress={() => (isPublished ? navigation.goBack() : resumeEditing())}
          />
        }
      >
        <CrisisGuidanceCard />
        <AppText color="textSecondary">{t(`community.composer.${status}`)}</AppText>
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader isModal title={t('community.composer.title')} />}
      footer={
        <Button
          label={t('community.composer.submit')}
          isLoading={status === 'publishing'}
          onPress={publish}
        />
      }
    >
      <OfflineBanner />
      <Notice
        icon="eye-outline"
        message={t(`community.composer.audience.${isFeedSameSex ? sex : 'everyone'}`, { alias })}
      />
      <PostDraftField isEditable={status === 'editing'} error={errorMessage} onEdit={clearError} />
      <CrisisHelpLink />
    </Screen>
  );
}
