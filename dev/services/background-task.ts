import type { BackgroundTask } from '@/services/background-task.service';

/** Runs the registered jobs only on request. */
export class FakeBackgroundTask implements BackgroundTask {
  private registeredJobs?: () => Promise<void>;

  async register(runJobs: () => Promise<void>): Promise<void> {
    this.registeredJobs = runJobs;
  }

  runJobs(): Promise<void> {
    if (!this.registeredJobs) throw new Error('runJobs was called before register');
    return this.registeredJobs();
  }
}
