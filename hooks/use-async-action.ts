import { useCallback, useState } from 'react';

import { useErrorMessage } from './use-error-message';

export interface AsyncAction {
  /** Resolves to whether `action` succeeded; it never rejects. */
  run: (action: () => Promise<unknown>) => Promise<boolean>;
  isRunning: boolean;
  errorMessage: string | undefined;
}

/** Tracks the progress and the failure of an action that a button starts. */
export function useAsyncAction(): AsyncAction {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const run = useCallback(
    async (action: () => Promise<unknown>): Promise<boolean> => {
      setIsRunning(true);
      setErrorMessage(undefined);
      try {
        await action();
        return true;
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
        return false;
      } finally {
        setIsRunning(false);
      }
    },
    [getErrorMessage],
  );

  return { run, isRunning, errorMessage };
}
