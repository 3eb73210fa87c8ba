const UNREACHABLE = 'We can’t reach Awwab right now. Check your connection and try again.';

/** Keyed by the API's error code, or by the kind of a transport failure. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network: UNREACHABLE,
  unexpected_response: UNREACHABLE,
  timeout: 'That took too long. Check your connection and try again.',
  not_found: 'That’s no longer available.',
  premium_required: 'This is part of Premium.',
  invalid_session: 'Please sign in again.',
  invalid_device_token: 'This phone was signed out of your account. Use your email or recovery code.',
  account_deleted: 'This account has been deleted.',
  under_age: 'Awwab is for adults aged 18 and over.',
} as const;
