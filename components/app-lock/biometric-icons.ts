export const BIOMETRIC_ICONS = { face: 'face-recognition', fingerprint: 'fingerprint' } as const;
