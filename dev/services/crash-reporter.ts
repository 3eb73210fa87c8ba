import { redactError } from '@/domain/error-redaction';
import type { CrashReporter } from '@/services/crash-reporter.service';

export class LoggingCrashReporter implements CrashReporter {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  reportError(error: unknown): void {
    if (this.isEnabled) console.info(`Crash report: ${redactError(error).stack}`);
  }
}
