import type { QuickActions } from '@/services/quick-actions.service';

export class FakeQuickActions implements QuickActions {
  title: string | null = null;
  private readonly listeners = new Set<() => void>();

  async register(title: string): Promise<void> {
    this.title = title;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates choosing the action on the launcher. */
  selectAction(): void {
    this.listeners.forEach((listener) => listener());
  }
}
