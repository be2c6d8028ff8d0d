/** A write that a business rule refuses. `code` is a key of the `errors` translations. */
export class RuleError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
