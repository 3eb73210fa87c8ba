import { communityApi } from '@/api/community.api';
import type { CommunitySettingsResponse } from '@/api/endpoints.generated';

import { useErrorMessage } from './use-error-message';
import { useAppDispatch } from './use-store';
import { useToast } from './use-toast';

const DEFAULT_SETTINGS: CommunitySettingsResponse = { isFeedSameSex: false, sharesPrayerCounts: true };

interface CommunitySettings extends CommunitySettingsResponse {
  /** False until the server's values have loaded, and while a change is being saved. */
  isConfirmed: boolean;
  isSaving: boolean;
  updateSettings: (changes: Partial<CommunitySettingsResponse>) => Promise<void>;
}

/** Changes bypass the outbox: a privacy switch must not show a state that the server does not enforce yet. */
export function useCommunitySettings(): CommunitySettings {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { data } = communityApi.useGetCommunitySettingsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [saveSettings, { isLoading: isSaving }] = communityApi.useUpdateCommunitySettingsMutation({
    fixedCacheKey: 'communitySettings',
  });

  async function updateSettings(changes: Partial<CommunitySettingsResponse>): Promise<void> {
    const patch = dispatch(
      communityApi.util.updateQueryData('getCommunitySettings', undefined, (saved) => ({
        ...saved,
        ...changes,
      })),
    );
    const { error } = await saveSettings({ communitySettingsRequest: changes });
    if (error) {
      patch.undo();
      showToast(getErrorMessage(error));
    }
  }

  return {
    ...(data ?? DEFAULT_SETTINGS),
    isConfirmed: data !== undefined && !isSaving,
    isSaving,
    updateSettings,
  };
}
