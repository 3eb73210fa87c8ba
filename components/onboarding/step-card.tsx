import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { radii, space } from '@/constants/theme';
import {
  ONBOARDING_STEPS,
  type OnboardingAnswers,
  type OnboardingDraft,
  type OnboardingStep,
} from '@/domain/onboarding';
import { createStyles } from '@/hooks/use-theme';

const BADGE_SIZE = 34;

export interface StepProps {
  control: Control<OnboardingDraft, unknown, OnboardingAnswers>;
  /** The answers as of the last step change. Summaries read it, so a keystroke re-renders only its field. */
  draft: OnboardingDraft;
  step: OnboardingStep;
  isOpen: boolean;
  isComplete: boolean;
  onOpen: () => void;
}

interface StepCardProps extends Omit<StepProps, 'control' | 'draft'> {
  /** Replaces the hint once the step is complete and closed. */
  summary: string;
  children: ReactNode;
}

export function StepCard({
  step,
  isOpen,
  isComplete,
  onOpen,
  summary,
  children,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSummarized = isComplete && !isOpen;
  const title = t(`accounts.onboarding.${step}.title`);
  const hasSummary = isSummarized && summary !== '';
  const subtitle = hasSummary ? summary : t(`accounts.onboarding.${step}.hint`);
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${title}, ${subtitle}`}
        aria-expanded={isOpen}
        onPress={onOpen}
        style={[styles.header, isOpen && styles.openHeader]}
      >
        <View style={[styles.badge, isSummarized && styles.completeBadge]}>
          {isSummarized ? (
            <Icon name="check" color="onSuccess" />
          ) : (
            <AppText variant="heading" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {ONBOARDING_STEPS.indexOf(step) + 1}
            </AppText>
          )}
        </View>
        <Column flex={1}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={hasSummary ? 2 : undefined}>
            {subtitle}
          </AppText>
        </Column>
        {isSummarized && <Icon name="pencil-outline" color="textSecondary" />}
      </Touchable>
      {isOpen && (
        <Column gap="lg" style={styles.body}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  openHeader: { backgroundColor: colors.surface },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  completeBadge: { backgroundColor: colors.success },
  body: { padding: space.lg },
}));
