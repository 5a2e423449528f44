import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/types/api';
import type { ApiError } from '@/types/apiError';

import { getErrorKind, RequestError } from './errors';

export type ApiClient = Client<paths>;

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Called once for a request that the server answers with 401. */
  renewAccessToken(): Promise<string>;
}

interface ApiClientOptions {
  baseUrl: string;
  tokens?: TokenSource;
  /** Covers one whole request, including its response body. */
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

async function sendRequest(request: Request, timeoutMs: number, token?: string): Promise<Response> {
  const attempt = request.clone();
  if (token) attempt.headers.set('Authorization', `Bearer ${token}`);
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await fetch(attempt, { signal });
  } catch (error) {
    throw new RequestError(
      signal.aborted ? 'timeout' : 'offline',
      `${request.method} failed: ${String(error)}`,
    );
  }
}

async function readError(response: Response): Promise<RequestError> {
  // A proxy in front of the server answers with HTML.
  const body: Partial<ApiError> | null = await response.json().catch(() => null);
  return new RequestError(getErrorKind(response.status), body?.message ?? `HTTP ${response.status}`, {
    status: response.status,
    code: body?.code,
    field: body?.field,
  });
}

/** Every request that does not end in a 2xx response rejects with a `RequestError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, tokens, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  return createClient<paths>({
    baseUrl,
    async fetch(request) {
      let response = await sendRequest(request, timeoutMs, await tokens?.getAccessToken());
      if (response.status === 401 && tokens) {
        response = await sendRequest(request, timeoutMs, await tokens.renewAccessToken());
      }
      if (!response.ok) throw await readError(response);
      return response;
    },
  });
}

/** Resolves to the response body of a call to an `ApiClient`. */
export async function unwrap<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (error) {
    if (error instanceof RequestError) throw error;
    // The connection broke during the body, or a captive portal answered in place of the server.
    throw new RequestError('offline', `Unreadable response: ${String(error)}`);
  }
}
