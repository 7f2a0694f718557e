import { LIMITS } from '@domain/limits';
import type { ErrorAnswer } from '@domain/sync/wire';

import { ApiError } from './errors';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type Call = {
  method: Method;
  path: string;
  /** Sent as JSON, unless it is FormData. */
  body?: unknown;
  /** A body that is JSON already. */
  json?: string;
  asBlob?: boolean;
  /** How many times the usual wait for its answer. */
  patience?: number;
  /** Asks for an answer that is not JSON, and reads a successful one. */
  reader?: {
    accept: string;
    read(response: Response): Promise<unknown>;
  };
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
    const { method, path, body, asBlob, reader, patience = 1 } = call;
    const form = body instanceof FormData ? body : undefined;
    const json = form ? undefined : (call.json ?? JSON.stringify(body));
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs * patience);
    try {
      const response = await send(server + path, {
        method,
        headers: {
          ...(json && { 'content-type': 'application/json' }),
          ...(reader && { accept: reader.accept }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: form ?? json,
        signal: controller.signal,
      });
      if (!response.ok) {
        throw await refusalOf(response);
      }
      if (asBlob) {
        return (await response.blob()) as T;
      }
      if (reader) {
        return (await reader.read(response)) as T;
      }
      const text = await response.text();
      return (text ? JSON.parse(text) : undefined) as T;
    } catch (error) {
      // An answer that cannot be read, such as a hotel's sign-in page, is no answer.
      throw error instanceof ApiError
        ? error
        : new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  };
