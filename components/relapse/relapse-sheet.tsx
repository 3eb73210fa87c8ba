import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WhatCounts } from '@/components/accounts/what-counts';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { computeTotalCleanDays } from '@/domain/streaks';
import { useClockSelector } from '@/hooks/use-clock-selector';
import { useRelapseForm } from '@/hooks/use-relapse-form';
import { useStreaks } from '@/hooks/use-streaks';

import { KeptProgress } from './kept-progress';
import { RelapseFields } from './relapse-fields';
import { RelapseFollowUp } from './relapse-follow-up';

export function RelapseSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const [followUp, setFollowUp] = useState({ relapseId: '', isOpen: false });
  const { control, submit, isSaving, errorMessage } = useRelapseForm(({ id }) => {
    onClose();
    setFollowUp({ relapseId: id, isOpen: true });
  });
  const occurredAt = useWatch({ control, name: 'occurredAt' });
  const streaks = useStreaks();
  const hasCleanDay = useClockSelector((now) => computeTotalCleanDays(streaks, now) > 0);
  const closeFollowUp = (): void => setFollowUp({ ...followUp, isOpen: false });

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('relapse.title')}
        message={t(hasCleanDay ? 'relapse.message' : 'relapse.firstDayMessage')}
        confirmLabel={t('relapse.confirm')}
        onConfirm={submit}
        isLoading={isSaving || followUp.isOpen}
        error={errorMessage}
      >
        {hasCleanDay && <KeptProgress relapseAt={occurredAt} />}
        <RelapseFields control={control} />
        <WhatCounts />
      </ConfirmSheet>
      <Sheet
        isOpen={followUp.isOpen}
        onClose={closeFollowUp}
        title={t('relapse.logged.title')}
        message={t('relapse.logged.message')}
      >
        <RelapseFollowUp relapseId={followUp.relapseId} onClose={closeFollowUp} />
      </Sheet>
    </>
  );
}
