import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiError } from '@/types/apiError';

import { type ApiClient, unwrap } from './client';
import { RequestError, toApiError } from './errors';

export type ApiRequest = (client: ApiClient) => Promise<{ data?: unknown }>;

interface ClientProvider {
  profileContext: { connection: { client: ApiClient } | null } | null;
}

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, { extra }) => {
  try {
    const client = (extra as ClientProvider).profileContext?.connection?.client;
    if (!client) throw new RequestError('signedOut', 'The request needs a signed-in profile');
    return { data: await unwrap(request(client)) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** The cache of server data. Features add their endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: sendApiRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
