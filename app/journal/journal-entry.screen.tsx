import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryDetails } from '@/components/journal/entry-details';
import { Button } from '@/components/ui/button';
import { DeletionSheet } from '@/components/ui/deletion-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { LocalDate } from '@/domain/local-date';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { useAppDispatch } from '@/hooks/use-store';
import { useCheckIn } from '@/hooks/use-synced-records';
import { useToday } from '@/hooks/use-today';
import { discardCheckInDraft } from '@/store/journal/check-in-draft';

export function JournalEntryScreen({ route }: StaticScreenProps<{ localDate: LocalDate }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const { localDate } = route.params;
  const today = useToday();
  const checkIn = useCheckIn(localDate, 'all');
  const { selection: checkInId, openSheet, sheetProps } = useSheetSelection<string>();

  function handleDeleted(): void {
    dispatch(discardCheckInDraft(localDate));
    closeScreen();
  }

  const deleteButton = checkIn && (
    <IconButton
      icon="trash-can-outline"
      label={t('journal.entry.delete')}
      onPress={() => openSheet(checkIn.id)}
    />
  );
  const editButton = checkIn?.localDate === today && (
    <Button label={t('journal.entry.edit')} onPress={() => navigation.navigate('CheckIn')} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('journal.entry.title')} trailing={deleteButton} />}
      footer={editButton}
    >
      {checkIn ? (
        <EntryDetails checkIn={checkIn} today={today} />
      ) : (
        <EmptyState
          icon="notebook-outline"
          title={t('journal.entry.missing.title')}
          message={t('journal.entry.missing.message')}
        />
      )}
      {checkInId !== null && (
        <DeletionSheet
          {...sheetProps}
          title={t('journal.entry.deleteTitle')}
          message={t('journal.entry.deleteMessage')}
          confirmLabel={t('common.delete')}
          successMessage={t('journal.entry.deleted')}
          deletion={{ type: 'deleteCheckIn', id: checkInId, localDate }}
          onDeleted={handleDeleted}
        />
      )}
    </Screen>
  );
}
