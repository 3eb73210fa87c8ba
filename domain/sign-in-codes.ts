import { normalizeDigits } from './text';

export const EMAIL_CODE_LENGTH = 6;

// Text copied from a right-to-left message carries these invisible marks.
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export interface EmailCredentials {
  email: string;
  code: string;
}

function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Recovery codes use Crockford's Base32, which reads the letters O, I and L as digits. */
export function normalizeRecoveryCode(text: string): string {
  return normalizeCode(text).replace(/O/g, '0').replace(/[IL]/g, '1');
}

export function parseEmail(text: string): string | null {
  const email = text.replace(DIRECTION_MARKS, '').trim().toLowerCase();
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email) ? email : null;
}

export function parseEmailCode(text: string): string | null {
  const code = normalizeCode(text);
  return code.length === EMAIL_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}

/** Returns null unless `url` is the link of a sign-in email. */
export function parseEmailLink(url: string): EmailCredentials | null {
  const parameters = new URLSearchParams(/\/sign-in\/?\?([^#]*)/.exec(url)?.[1]);
  const email = parseEmail(parameters.get('email') ?? '');
  const code = parseEmailCode(parameters.get('code') ?? '');
  return email === null || code === null ? null : { email, code };
}
