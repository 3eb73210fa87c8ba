import type { ReactElement } from 'react';

import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import type { Write } from '@/store/outbox/operation';

import { ConfirmSheet } from './confirm-sheet';
import type { SheetProps } from './sheet';

interface DeletionSheetProps extends SheetProps {
  deletion: Write;
  confirmLabel: string;
  successMessage: string;
  onDeleted: () => void;
}

/** Asks for confirmation and then queues `deletion`. It stays open when the write fails. */
export function DeletionSheet({
  deletion,
  successMessage,
  onDeleted,
  ...sheetProps
}: DeletionSheetProps): ReactElement {
  const showToast = useToast();
  const { write, isWriting, errorMessage } = useWrite();

  async function deleteRecord(): Promise<void> {
    if (!(await write(deletion))) return;
    sheetProps.onClose();
    showToast(successMessage);
    onDeleted();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={isWriting}
      error={errorMessage}
      onConfirm={deleteRecord}
    />
  );
}
