import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

import { redactError } from '@/domain/error-redaction';

/** Sends nothing until it is enabled. A report holds an error's type and stack, never its message. */
export interface CrashReporter {
  setEnabled(isEnabled: boolean): Promise<void>;
  reportError(error: unknown): void;
}

export function createCrashReporter(): CrashReporter {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  // This call installs the library's global handler, which reports messages.
  const crashlytics = getCrashlytics();
  const libraryHandler = ErrorUtils.getGlobalHandler();
  // The default handler also gets the redacted error, because it copies the message into a native crash.
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const handleError = crashlytics.isCrashlyticsCollectionEnabled ? libraryHandler : defaultHandler;
    handleError(redactError(error), isFatal);
  });

  return {
    async setEnabled(isEnabled) {
      if (isEnabled === crashlytics.isCrashlyticsCollectionEnabled) return;
      // Crashlytics stores crashes while it is disabled, and would send them now.
      if (isEnabled) await deleteUnsentReports(crashlytics);
      await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    reportError(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, redactError(error));
    },
  };
}
