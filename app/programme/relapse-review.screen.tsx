import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ReviewPlanStep } from '@/components/relapse/review-plan-step';
import { ReviewPrayerStep } from '@/components/relapse/review-prayer-step';
import type { ReviewStepName } from '@/components/relapse/review-step';
import { ReviewTriggerStep } from '@/components/relapse/review-trigger-step';
import { listRelapses } from '@/domain/streak-history';
import { useStreaks } from '@/hooks/use-streaks';

export function RelapseReviewScreen({ route }: StaticScreenProps<{ relapseId: string }>): ReactElement {
  // Undefined once another device has undone the relapse.
  const relapse = listRelapses(useStreaks()).find(({ id }) => id === route.params.relapseId);
  const [step, setStep] = useState<{ name: ReviewStepName; trigger?: string }>({ name: 'trigger' });

  if (step.name === 'prayer') return <ReviewPrayerStep />;
  if (step.name === 'trigger' && relapse) {
    return (
      <ReviewTriggerStep relapse={relapse} onComplete={(trigger) => setStep({ name: 'plan', trigger })} />
    );
  }
  return <ReviewPlanStep trigger={step.trigger} onComplete={() => setStep({ name: 'prayer' })} />;
}
