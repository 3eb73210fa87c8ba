import { appLock } from './app-lock';
import { communityErrors } from './community';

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
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_pin: appLock.pin.wrong,
  invalid_recovery_code: 'We don’t recognise that recovery code. Check each character.',
  mail_unavailable: 'We couldn’t send the email. Please try again in a moment.',
  rate_limited: 'Too many attempts. Please wait a while and try again.',
  service_unavailable: 'Awwab is unavailable for a moment. Please try again soon.',
  validation_failed: 'Something in what you entered wasn’t accepted. Please check it.',
  contact_details: 'An alias can’t include a link, phone number, email or handle.',
  sex_immutable: 'Man or woman was already set for this account, and can’t be changed.',
  relapse_before_start: 'Its time is before your start date.',
  start_after_relapse: 'That start date is after your first streak ended.',
  check_in_closed: 'That day had already ended.',
  check_in_in_future: 'That day hasn’t begun yet. Check your phone’s date and time.',
  check_in_deleted: 'That check-in was deleted on another device.',
  journal_too_long: 'The journal text is too long.',
  ...communityErrors,
} as const;
