export const ENCRYPTED_PREFIX = 'awwab/';
export const DEVICE_PREFIX = `${ENCRYPTED_PREFIX}device/`;

export const USER_SECTIONS = ['records', 'outbox', 'values'] as const;

type UserSection = (typeof USER_SECTIONS)[number];

/** Each user has a separate key prefix, so one user's outbox is never loaded in another's session. */
export function getUserPrefix(userId: string, section: UserSection): string {
  return `${ENCRYPTED_PREFIX}users/${userId}/${section}/`;
}
