import { useState } from 'react';

import { useAsyncAction } from './use-async-action';
import { useToast } from './use-toast';

interface SheetRequest {
  submit: (sendRequest: () => Promise<unknown>) => Promise<void>;
  close: () => void;
  isRunning: boolean;
  errorMessage: string | undefined;
}

/** Closes a sheet when its request succeeds. A failure is shown until the sheet closes. */
export function useSheetRequest(successMessage: string | undefined, onClose: () => void): SheetRequest {
  const showToast = useToast();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function close(): void {
    setIsSubmitted(false);
    onClose();
  }

  async function submit(sendRequest: () => Promise<unknown>): Promise<void> {
    setIsSubmitted(true);
    if (!(await run(sendRequest))) return;
    close();
    if (successMessage !== undefined) showToast(successMessage);
  }

  return { submit, close, isRunning, errorMessage: isSubmitted ? errorMessage : undefined };
}
