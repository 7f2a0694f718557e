import { LIMITS } from '@domain/limits';
import type { ErrorAnswer } from '@domain/sync/wire';

import { ApiError } from './errors';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type Call = {
  method: Method;
  path: string;
  /** Sent as JSON, unless it is FormData. */
  body?: unknown;
  asBlob?: boolean;
  /** Runs once a successful answer has arrived whole. */
  beforeParsing?: (headers: Headers) => Promise<void>;
};

/** Makes one call to a server, and throws an `ApiError` unless it succeeds. */
export type Api = <T>(server: string, call: Call, token?: string) => Promise<T>;

/** What a proxy answers when the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

const refusalOf = async (response: Response): Promise<ApiError> => {
  const answer = (await response
    .json()
    .catch(() => null)) as ErrorAnswer | null;
  const isAway = !answer?.error && GATEWAY_STATUSES.includes(response.status);
  return new ApiError(
    isAway ? 'offline' : 'refused',
    response.status,
    answer?.error,
    answer?.message,
  );
};

export const createApi =
  (send: typeof fetch, timeoutMs: number = LIMITS.requestMs): Api =>
  async <T>(server: string, call: Call, token?: string): Promise<T> => {
    const { method, path, body, asBlob } = call;
    const isJson = body !== undefined && !(body instanceof FormData);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await send(server + path, {
        method,
        headers: {
          ...(isJson && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        signal: controller.signal,
      });
      if (!response.ok) {
        throw await refusalOf(response);
      }
      if (asBlob) {
        return (await response.blob()) as T;
      }
      const text = await response.text();
      await call.beforeParsing?.(response.headers);
      return (text ? JSON.parse(text) : undefined) as T;
    } catch (error) {
      // An answer that is not JSON, such as a hotel's sign-in page, is no answer.
      throw error instanceof ApiError
        ? error
        : new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  };
