import { millisecondsInMinute } from 'date-fns/constants';

import { type AccountExport, generatedApi, type ImportSummary } from './endpoints.generated';

export const MAX_IMPORT_MEGABYTES = 128;

const TRANSFER_TIMEOUT_MS = 10 * millisecondsInMinute;

/** The generated endpoints have neither a multipart body nor a timeout that fits years of records. */
export const privacyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    downloadExport: build.mutation<AccountExport, void>({
      query: () => ({ url: '/me/export', method: 'GET', timeout: TRANSFER_TIMEOUT_MS }),
    }),
    uploadExport: build.mutation<ImportSummary, FormData>({
      query: (body) => ({
        url: '/me/import',
        method: 'POST',
        body,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    }),
  }),
});
