import type english from '../locales/en.json';

/** Every code has a sentence under `errors` in the locales, which gives the cause and the next step. */
export type ErrorCode = keyof typeof english.errors;

/** Values for the sentence's placeholders. Never a secret. */
export type ErrorDetails = Readonly<Record<string, string | number>>;

/** An error as plain data, as the store and forms hold it. */
export interface Problem {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;
}

export class WalletError extends Error implements Problem {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(code);
    this.name = 'WalletError';
    this.code = code;
    this.details = details;
  }
}

/** A foreign error's text is dropped, since it could quote a secret. */
export function toProblem(error: unknown): Problem {
  return error instanceof WalletError
    ? { code: error.code, details: error.details }
    : { code: 'unexpected' };
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is WalletError {
  return error instanceof WalletError && codes.includes(error.code);
}
