import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isApiError } from '@/api/api-error';
import { publishPostDraft } from '@/store/community/post-draft';

import { useCloseScreen } from './use-close-screen';
import { useErrorMessage } from './use-error-message';
import { useFeatureAccess } from './use-feature-access';
import { useAppDispatch } from './use-store';
import { useToast } from './use-toast';

type ComposerState =
  | { status: 'editing' | 'crisisRejected'; errorMessage?: string }
  | { status: 'publishing' | 'crisisPublished'; errorMessage?: undefined };

type PostComposer = ComposerState & {
  publish: () => Promise<void>;
  resumeEditing: () => void;
  clearError: () => void;
};

const EDITING: ComposerState = { status: 'editing' };

function isCrisisRejection(error: unknown): boolean {
  return isApiError(error) && error.kind === 'http' && error.fields?.crisis !== undefined;
}

export function usePostComposer(): PostComposer {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { openPaywall } = useFeatureAccess('communityPosting');
  const [state, setState] = useState(EDITING);

  async function publish(): Promise<void> {
    setState({ status: 'publishing' });
    try {
      const { isCrisis } = await dispatch(publishPostDraft());
      setState(isCrisis ? { status: 'crisisPublished' } : EDITING);
      if (isCrisis) return;
      showToast(t('community.composer.published'));
      closeScreen();
    } catch (error) {
      const isCrisis = isCrisisRejection(error);
      setState({ status: isCrisis ? 'crisisRejected' : 'editing', errorMessage: getErrorMessage(error) });
      if (!isCrisis && getErrorCode(error) === 'premium_required') openPaywall();
    }
  }

  return {
    ...state,
    publish,
    resumeEditing: () => setState({ status: 'editing', errorMessage: state.errorMessage }),
    clearError: () => setState(EDITING),
  };
}
