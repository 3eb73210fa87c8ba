export const SOS_STEPS = ['breathe', 'ground', 'remember', 'redirect', 'reconnect'] as const;

/** The suggested time on each step. Nothing advances when it ends. */
export const SOS_STEP_SECONDS = 20;
