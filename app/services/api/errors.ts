import { logError } from '@libs/log';

type ApiErrorKind = 'offline' | 'timeout' | 'refused';

/** A call that got no answer (`offline`, `timeout`), or one that the server `refused`. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** The server's `error` code. */
  readonly code: string | null;

  constructor(
    kind: ApiErrorKind,
    status: number | null = null,
    code: string | null = null,
    message: string = kind,
  ) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

export const signedOut = (): ApiError =>
  new ApiError('refused', 401, 'unauthorized');

export const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 401;

export const isTimeout = (error: unknown): boolean =>
  error instanceof ApiError && error.kind === 'timeout';

export const needsConnection = (error: unknown): boolean =>
  error instanceof ApiError && error.kind !== 'refused';

/** For a call that no screen waits on. Being offline is no fault. */
export const logUnlessOffline = (error: unknown): void => {
  if (!needsConnection(error)) {
    logError('A call in the background failed', error);
  }
};
