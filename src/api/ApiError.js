export const UNREACHABLE_MESSAGE =
  "We can't reach Billwren. Check your connection, or try again in a moment.";

const DEFAULT_MESSAGES = {
  offline: "You're offline. Connect to the internet and try again.",
  unreachable: UNREACHABLE_MESSAGE,
  timeout: 'Billwren is taking too long to respond. Try again.',
  server: 'Something went wrong on our side. Try again in a moment.',
  refused: "We couldn't do that. Try again.",
};

/** A failed API request. `message` is always text for the user. */
export class ApiError extends Error {
  /**
   * @param {'refused' | 'offline' | 'unreachable' | 'timeout' | 'server'} kind
   *   `refused` is a 4xx and `server` a 5xx. `offline` means that the request was not sent.
   * @param {Partial<import('./schema').components['schemas']['Error']> & { status?: number }} [response]
   */
  constructor(kind, { status, code, message, fields, details } = {}) {
    super(message || DEFAULT_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  /** True when the server may have applied the request. */
  get isOutcomeUnknown() {
    return this.kind !== 'refused' && this.kind !== 'offline';
  }
}
