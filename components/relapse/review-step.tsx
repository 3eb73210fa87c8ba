import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepHeader } from '@/components/ui/step-header';
import { useAnnouncement } from '@/hooks/use-announcement';

const REVIEW_STEPS = ['trigger', 'plan', 'prayer'] as const;

export type ReviewStepName = (typeof REVIEW_STEPS)[number];

interface ReviewStepProps {
  name: ReviewStepName;
  onSubmit: () => unknown;
  onSkip?: () => void;
  hasUnsavedChanges?: boolean;
  isSaving?: boolean;
  errorMessage?: string;
  children: ReactNode;
}

/** The frame of one step of the review after a relapse. */
export function ReviewStep({
  name,
  onSubmit,
  onSkip,
  hasUnsavedChanges = false,
  isSaving,
  errorMessage,
  children,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSkipPending, setIsSkipPending] = useState(false);
  const title = t(`relapse.review.${name}.title`);
  const requestSkip = (): void => (hasUnsavedChanges ? setIsSkipPending(true) : onSkip?.());
  useAnnouncement(title);

  return (
    <Screen
      background={name === 'prayer' ? 'starryNight' : 'plain'}
      header={
        <StepHeader
          stepIndex={REVIEW_STEPS.indexOf(name)}
          stepCount={REVIEW_STEPS.length}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <StepButtons
            secondary={onSkip && { label: t('common.skip'), onPress: requestSkip }}
            primary={{ label: t(`relapse.review.${name}.submit`), onPress: onSubmit, isLoading: isSaving }}
          />
        </>
      }
    >
      <PageTitle
        title={title}
        subtitle={t(`relapse.review.${name}.message`)}
        isCentered={name === 'prayer'}
      />
      {children}
      <CrisisHelpLink />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
      <ConfirmSheet
        isOpen={isSkipPending}
        onClose={() => setIsSkipPending(false)}
        title={t('relapse.review.skipTitle')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        isDestructive
        onConfirm={() => onSkip?.()}
      />
    </Screen>
  );
}
