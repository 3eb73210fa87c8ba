import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { communityApi } from '@/api/community.api';
import type { EncouragementPreset } from '@/api/endpoints.generated';

import { useAsyncAction } from './use-async-action';

interface EncouragementSender {
  /** Resolves to whether the server stored it. */
  sendPreset: (presetKey: EncouragementPreset) => Promise<boolean>;
  isSending: boolean;
  errorMessage: string | undefined;
}

export function useEncouragementSender(): EncouragementSender {
  const [sendEncouragement] = communityApi.useSendEncouragementMutation();
  const { run, isRunning, errorMessage } = useAsyncAction();
  // A retry reuses its id, in case only the response was lost.
  const unconfirmedIds = useRef(new Map<EncouragementPreset, string>());

  function sendPreset(presetKey: EncouragementPreset): Promise<boolean> {
    return run(async () => {
      const id = unconfirmedIds.current.get(presetKey) ?? randomUUID();
      unconfirmedIds.current.set(presetKey, id);
      await sendEncouragement({ encouragementRequest: { id, presetKey } }).unwrap();
      unconfirmedIds.current.delete(presetKey);
    });
  }

  return { sendPreset, isSending: isRunning, errorMessage };
}
