import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useSheetRequest } from '@/hooks/use-sheet-request';

export interface RequestSheetProps extends SheetProps {
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  sendRequest: () => Promise<unknown>;
}

/** Confirms a server request. It stays open with the error if the request fails. */
export function RequestSheet({
  sendRequest,
  successMessage,
  onClose,
  ...sheetProps
}: RequestSheetProps): ReactElement {
  const { submit, close, isRunning, errorMessage } = useSheetRequest(successMessage, onClose);
  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={close}
      onConfirm={() => submit(sendRequest)}
      isLoading={isRunning}
      error={errorMessage}
    />
  );
}
