import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { LocalDate } from '@/domain/local-date';
import { useCheckInForm } from '@/hooks/use-check-in-form';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useToast } from '@/hooks/use-toast';
import { playHaptic } from '@/services/haptics';

import { DraftNotice } from './draft-notice';
import { JournalField } from './journal-field';
import { MoodField } from './mood-field';
import { PrayersField } from './prayers-field';
import { TriggersField } from './triggers-field';
import { UrgeField } from './urge-field';
import { ValidationSummary } from './validation-summary';

export function CheckInForm({ localDate }: { localDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { control, journalLimit, draftOrigin, submit, isSaving, errorMessage } = useCheckInForm(
    localDate,
    () => {
      playHaptic('success');
      showToast(t('journal.checkIn.saved'));
      closeScreen();
    },
  );

  return (
    <Screen
      header={<ScreenHeader isModal title={t('journal.checkIn.title')} />}
      footer={
        <>
          <ValidationSummary control={control} />
          <ErrorNotice message={errorMessage} />
          <Button label={t('journal.checkIn.save')} isLoading={isSaving} onPress={submit} />
        </>
      }
    >
      {draftOrigin && <DraftNotice origin={draftOrigin} />}
      <MoodField control={control} />
      <UrgeField control={control} />
      <TriggersField control={control} localDate={localDate} />
      <PrayersField control={control} />
      <JournalField control={control} maxCharacters={journalLimit} />
    </Screen>
  );
}
