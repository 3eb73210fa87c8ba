import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsConcealed } from './use-is-concealed';

/** Returns a function that has the screen reader speak `message`, unless the app lock hides the caller. */
export function useAnnouncer(): (message: string) => void {
  const isConcealed = useIsConcealed();
  return (message) => {
    if (!isConcealed) AccessibilityInfo.announceForAccessibility(message);
  };
}

/** Has the screen reader speak `message` whenever it changes; iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const announceMessage = useEffectEvent(useAnnouncer());
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
