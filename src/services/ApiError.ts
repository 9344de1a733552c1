/** The API refused a request. The app translates `code` and never shows `message`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`Request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/** The API did not answer, so a write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(reason: string) {
    super(`Request got no response from the API: ${reason}`);
    this.name = 'NetworkError';
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
