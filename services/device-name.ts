import { modelName } from 'expo-device';

/** The model, not the name that the owner gave the phone, which often holds a real name. */
export function getDeviceName(): string | null {
  return modelName;
}
