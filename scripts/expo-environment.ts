/** The project uses none of Expo's online services, so its CLI needs no account or internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
