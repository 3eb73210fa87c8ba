import { createApi } from '@reduxjs/toolkit/query/react';

import { axiosBaseQuery } from './base-query';

export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
