/** A failed request. `status` is undefined if no response arrived. */
export class ApiError extends Error {
  /** @param {import('./schema').ErrorBody & { status?: number }} details */
  constructor({ status, code, message, fieldErrors }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
  }

  /** A response without a `code` comes from a proxy, and not from the API. */
  static fromResponse(status, body) {
    const details = body?.code
      ? body
      : { code: 'unexpected_response', message: `unexpected response with status ${status}` };
    return new ApiError({ ...details, status });
  }

  /** True if the token or the membership was refused, whatever the request was. */
  get isAccountRefusal() {
    return this.code === 'unauthorized' || this.code === 'membership_inactive';
  }

  /** True if sending the same request again cannot succeed. */
  get isRejection() {
    const isClientError = this.status >= 400 && this.status < 500 && this.status !== 429;
    // The server answers `invalid_body` to a request that was cut off in transit.
    const isTransportFailure = ['unexpected_response', 'invalid_body'].includes(this.code);
    return (
      this.code === 'file_missing' ||
      (isClientError && !isTransportFailure && !this.isAccountRefusal)
    );
  }
}
