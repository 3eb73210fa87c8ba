import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isApiError } from '@/api/api-error';
import type { ImportSummary } from '@/api/endpoints.generated';
import { MAX_IMPORT_MEGABYTES } from '@/api/privacy.api';
import { importAccount } from '@/store/privacy/account-data';

import { useErrorMessage } from './use-error-message';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const BYTES_IN_MEGABYTE = 1024 * 1024;
const FILE_ERROR_CODES = [
  'import_empty',
  'import_not_json',
  'import_not_export',
  'import_newer_version',
  'import_invalid_value',
  'payload_too_large',
] as const;

type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

interface ImportState {
  isRunning?: boolean;
  summary?: ImportSummary;
  errorMessage?: string;
}

export function useAccountImport(): ImportState & { importFile: () => Promise<void> } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState<ImportState>({});

  function describeFileError(code: FileErrorCode, path = ''): ImportState {
    return { errorMessage: t(`privacy.import.errors.${code}`, { path, limit: MAX_IMPORT_MEGABYTES }) };
  }

  function describeFailure(error: unknown): ImportState {
    const code = FILE_ERROR_CODES.find((fileErrorCode) => fileErrorCode === getErrorCode(error));
    const fields = isApiError(error) && error.kind === 'http' ? error.fields : undefined;
    return code
      ? describeFileError(code, Object.keys(fields ?? {})[0])
      : { errorMessage: getErrorMessage(error) };
  }

  async function pickAndUploadFile(): Promise<ImportState> {
    const file = await files.pickFile();
    if (file === null) return {};
    try {
      if (file.sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_IN_MEGABYTE)
        return describeFileError('payload_too_large');
      setState({ isRunning: true });
      return { summary: await dispatch(importAccount(file)) };
    } finally {
      file.deleteCopy();
    }
  }

  return { ...state, importFile: () => pickAndUploadFile().catch(describeFailure).then(setState) };
}
