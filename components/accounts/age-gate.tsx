import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { classifyBirthYear, parseBirthYear } from '@/domain/age-gate';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useClockSelector } from '@/hooks/use-clock-selector';

import { PromptScreen } from './prompt-screen';

interface AgeGateProps {
  subtitle: string;
  onAdultConfirmed: (birthYear: number) => unknown;
}

export function AgeGate({ subtitle, onAdultConfirmed }: AgeGateProps): ReactElement {
  const { t } = useTranslation();
  const currentYear = useClockSelector((now) => now.getUTCFullYear());
  const { run, errorMessage } = useAsyncAction();
  const [borderlineYear, setBorderlineYear] = useState<number | null>(null);
  const [isBlocked, setIsBlocked] = useState(false);

  async function submitYear(birthYear: number): Promise<void> {
    const ageGroup = classifyBirthYear(birthYear, currentYear);
    if (ageGroup === 'adult') await onAdultConfirmed(birthYear);
    else if (ageGroup === 'minor') setIsBlocked(true);
    else setBorderlineYear(birthYear);
  }

  function answerBirthdayQuestion(hasBirthdayPassed: boolean): void {
    setBorderlineYear(null);
    if (!hasBirthdayPassed) setIsBlocked(true);
    else if (borderlineYear !== null) void run(async () => await onAdultConfirmed(borderlineYear));
  }

  return (
    <>
      {isBlocked ? (
        <Screen header={<ScreenHeader />}>
          <EmptyState
            icon="sprout-outline"
            title={t('accounts.ageGate.blockedTitle')}
            message={t('accounts.ageGate.blockedMessage')}
          />
          <CrisisHelpLink />
        </Screen>
      ) : (
        <PromptScreen
          title={t('accounts.ageGate.title')}
          subtitle={subtitle}
          field={{
            label: t('accounts.ageGate.label'),
            placeholder: t('accounts.ageGate.placeholder'),
            icon: 'calendar-outline',
            inputMode: 'numeric',
            autoComplete: 'birthdate-year',
          }}
          parse={(text) => parseBirthYear(text, currentYear)}
          invalidMessage={t('accounts.ageGate.invalid')}
          submitLabel={t('common.continue')}
          onSubmit={submitYear}
        >
          <ErrorNotice message={errorMessage} />
        </PromptScreen>
      )}
      <Sheet
        isOpen={borderlineYear !== null}
        onClose={() => setBorderlineYear(null)}
        title={t('accounts.ageGate.birthdayQuestion')}
      >
        <Button
          variant="secondary"
          label={t('accounts.ageGate.birthdayPassed')}
          onPress={() => answerBirthdayQuestion(true)}
        />
        <Button
          variant="secondary"
          label={t('accounts.ageGate.birthdayAhead')}
          onPress={() => answerBirthdayQuestion(false)}
        />
      </Sheet>
    </>
  );
}
