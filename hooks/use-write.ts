import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { enqueueWrite } from '@/store/outbox/enqueue-write';
import type { Write } from '@/store/outbox/operation';

import { useAsyncAction } from './use-async-action';
import { useAppDispatch } from './use-store';

interface Writer {
  /** Resolves to true once the write is in the outbox. On false, keep the draft and show `errorMessage`. */
  write: (write: Write) => Promise<boolean>;
  isWriting: boolean;
  errorMessage: string | undefined;
}

export function useWrite(): Writer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const write = useCallback((change: Write) => run(() => dispatch(enqueueWrite(change))), [dispatch, run]);
  return { write, isWriting: isRunning, errorMessage: errorMessage && t('common.saveError') };
}
