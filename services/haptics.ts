import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  pulse: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // The call rejects on a device with no vibration motor, which must not interrupt the action.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
