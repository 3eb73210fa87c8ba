import { Linking } from 'react-native';

import { useToast } from './use-toast';

/** Returns a function that opens `url` in another app, or shows `failureMessage` when no app handles it. */
export function useOpenUrl(): (url: string, failureMessage: string) => Promise<void> {
  const showToast = useToast();
  return (url, failureMessage) => Linking.openURL(url).catch(() => showToast(failureMessage));
}
