import { onlineManager } from '@tanstack/react-query';
import createClient from 'openapi-fetch';

import { ApiError, UNREACHABLE_MESSAGE } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates a client for server/openapi.yaml. Each method takes openapi-fetch's path and options, plus
 * `businessId`, `idempotencyKey` and `timeoutMs`. It resolves to the response body or throws an ApiError.
 */
export function createApiClient({
  apiUrl,
  fetch,
  token,
  businessId,
  isServerUnreachable,
  onUnauthorized,
}) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch });

  function buildHeaders(options = {}) {
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'X-Business-Id': options.businessId ?? businessId,
      'Idempotency-Key': options.idempotencyKey,
    };
    return Object.fromEntries(Object.entries(headers).filter(([, value]) => value));
  }

  async function sendRequest(method, path, options = {}) {
    if (!onlineManager.isOnline()) {
      throw new ApiError(
        'offline',
        isServerUnreachable?.() ? { message: UNREACHABLE_MESSAGE } : {},
      );
    }
    const { params, body, parseAs } = options;
    const headers = buildHeaders(options);
    const { data, error, response } = await runWithTimeout(
      (signal) => client.request(method, path, { params, body, parseAs, headers, signal }),
      options,
    );
    if (response.ok) {
      return data;
    }
    // A proxy's error page is a string, and is not fit to show.
    const errorBody = error?.code ? error : {};
    const { status } = response;
    const apiError = new ApiError(status >= 500 ? 'server' : 'refused', { ...errorBody, status });
    if (status === 401) {
      onUnauthorized?.(apiError);
    }
    throw apiError;
  }

  return {
    GET: (path, options) => sendRequest('GET', path, options),
    POST: (path, options) => sendRequest('POST', path, options),
    PUT: (path, options) => sendRequest('PUT', path, options),
    PATCH: (path, options) => sendRequest('PATCH', path, options),
    DELETE: (path, options) => sendRequest('DELETE', path, options),
    getFileSource: (path) => ({ uri: `${apiUrl}${path}`, headers: buildHeaders() }),
  };
}

async function runWithTimeout(runRequest, { signal, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await runRequest(controller.signal);
  } catch (error) {
    if (signal?.aborted) {
      throw error;
    }
    // Expo's fetch does not name its abort error "AbortError", so the signal identifies a timeout.
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
