import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { errors } from '@/constants/strings/errors';

type WordedErrorCode = keyof typeof errors;

export function getErrorMessageKey(code: string): `errors.${WordedErrorCode}` {
  return `errors.${code in errors ? (code as WordedErrorCode) : 'unknown'}`;
}

/** Words any error for the user. The server's own `message` is never shown. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(getErrorMessageKey(getErrorCode(error))), [t]);
}
