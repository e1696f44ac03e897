import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { ApiError, toApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface FailedRequest {
  method: string;
  path: string;
  error: ApiError;
}

export interface HttpOptions {
  baseUrl: string;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  /** Receives the token that the server rejected, which may no longer be the current one. */
  onUnauthorized: (token: string) => void;
  onRequestFailed: (request: FailedRequest) => void;
}

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type Http = ReturnType<typeof createHttp>;

export function createHttp({ baseUrl, adapter, getToken, onUnauthorized, onRequestFailed }: HttpOptions) {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  let controller = new AbortController();

  async function request(method: Method, path: string, config: AxiosRequestConfig) {
    const token = path.startsWith('/auth/') ? null : getToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return await instance.request<unknown>({
        ...config,
        method,
        url: path,
        headers,
        signal: controller.signal,
      });
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code !== 'cancelled') onRequestFailed({ method, path, error });
      if (token && error.code === 'unauthorized') onUnauthorized(token);
      throw error;
    }
  }

  return {
    /** Makes every request in progress reject with the code "cancelled". */
    cancelRequests(): void {
      controller.abort();
      controller = new AbortController();
    },

    /** Sends a request whose response has no body. */
    async send(method: Method, path: string, config: AxiosRequestConfig = {}): Promise<void> {
      await request(method, path, config);
    },

    /** Sends a request and parses the response body with `schema`. */
    async fetch<T>(schema: z.ZodType<T>, method: Method, path: string, config: AxiosRequestConfig = {}) {
      const response = await request(method, path, config);
      const body = schema.safeParse(response.data);
      if (body.success) return body.data;

      const error = new ApiError('invalid_response', response.status);
      onRequestFailed({ method, path, error });
      throw error;
    },
  };
}
