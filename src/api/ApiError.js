/** @typedef {import('./schema').components['schemas']['ErrorCode']} ErrorCode */

/**
 * A request that did not get the documented success response. `code` is the API's error code, or
 * `unreachable` for a network error, a timeout, or a response that did not come from the API.
 */
export class ApiError extends Error {
  /**
   * @param {ErrorCode|'unreachable'} code
   * @param {string} message
   * @param {number|null} [retryAfterMs] The Retry-After header.
   */
  constructor(code, message, retryAfterMs = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
