import { useEffect } from 'react';

import { isCrashReportingEnabled, isSwitcherCoverEnabled } from '@/store/privacy/privacy-preferences';

import { useDeviceValue } from './use-device-value';
import { useServices } from './use-services';
import { useAppSelector } from './use-store';

/** Applies the stored privacy switches to the native services. Mounted once, at the root. */
export function usePrivacyPreferences(): void {
  const { crashReporter, screenPrivacy } = useServices();
  const isLoaded = useAppSelector((state) => state.session.storageStatus === 'loaded');
  const [isReporting] = useDeviceValue(isCrashReportingEnabled);
  const [isCovered] = useDeviceValue(isSwitcherCoverEnabled);

  useEffect(() => {
    if (isLoaded) void crashReporter.setEnabled(isReporting);
  }, [crashReporter, isLoaded, isReporting]);

  useEffect(() => {
    if (!isCovered) return undefined;
    void screenPrivacy.setSwitcherProtection(true);
    // Android's flag belongs to the activity, and the library sets it again only after this release.
    return () => void screenPrivacy.setSwitcherProtection(false).catch(() => undefined);
  }, [isCovered, screenPrivacy]);
}
