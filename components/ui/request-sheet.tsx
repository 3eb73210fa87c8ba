import type { ReactElement } from 'react';

import { useSheetRequest } from '@/hooks/use-sheet-request';

import { ConfirmSheet } from './confirm-sheet';
import type { SheetProps } from './sheet';

export interface RequestSheetProps extends SheetProps {
  confirmLabel: string;
  successMessage?: string;
  isDestructive?: boolean;
  sendRequest: () => Promise<unknown>;
}

/** Asks for confirmation and then calls `sendRequest`. It stays open with the error if the request fails. */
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
