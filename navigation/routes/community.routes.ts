import { CommunitySettingsScreen } from '@/app/community/community-settings.screen';
import { ComposePostScreen } from '@/app/community/compose-post.screen';
import { ModerationScreen } from '@/app/moderation/moderation.screen';
import { useIsModerator } from '@/hooks/use-is-moderator';
import { modalOptions } from '@/navigation/screen-options';

export const communityRoutes = {
  ComposePost: { screen: ComposePostScreen, options: modalOptions },
  CommunitySettings: CommunitySettingsScreen,
  Moderation: { screen: ModerationScreen, if: useIsModerator },
};
