import { addListener, initial, setItems } from 'expo-quick-actions';

/** The app's one quick action, shown on a long press of its launcher icon. */
export interface QuickActions {
  register(title: string): Promise<void>;
  /** The first listener also receives a selection that launched the app. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createQuickActions(): QuickActions {
  let hasLaunchSelection = Boolean(initial);
  return {
    // `pause` is a built-in iOS icon. Android falls back to its default one.
    register: (title) => setItems([{ id: 'pause', title, icon: 'pause' }]),
    subscribe(listener) {
      const subscription = addListener(() => listener());
      if (hasLaunchSelection) {
        hasLaunchSelection = false;
        listener();
      }
      return () => subscription.remove();
    },
  };
}
