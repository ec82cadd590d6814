/** Each code is a key of the `errors` locale section. A callable sends it as `details.code`. */
export const ERROR_CODES = [
  // Any request
  'unauthenticated',
  'forbidden',
  'invalid-input',
  'not-found',
  'rate-limited',
  'unavailable',
  'unknown',
  // Accounts
  'invalid-credentials',
  'email-in-use',
  'weak-password',
  'account-disabled',
  'profile-exists',
  'link-invalid',
  'link-expired',
  'link-limit',
  'mail-failed',
  // Projects
  'already-published',
  'publish-limit',
  'category-in-use',
  // Proposals
  'insufficient-points',
  'blocked',
  'closed',
  'limit',
  'cost-changed',
  'category-unavailable',
  'already-sent',
  'already-viewed',
  'proposal-unavailable',
  'replacement-required',
  // Reports
  'report-limit',
  // Wallet
  'recharge-limit',
  'recharge-settled',
  'package-changed',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected refusal. `message` is for logs; users see the translation of `code`. */
export class CodedError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof CodedError ? error.code : 'unknown';
}
