const STATUS_BY_CODE = {
  INVALID_REQUEST: 400,
  NOTHING_TO_TAG: 400,
  UNAUTHORIZED: 401,
  NOT_FOUND: 404,
  BODY_TOO_LARGE: 413,
  TOO_MANY_FRAMES: 413,
  FRAME_TOO_LARGE: 413,
  TOO_MANY_PIXELS: 413,
  WRONG_CONTENT_TYPE: 415,
  NOT_JPEG: 415,
  DAMAGED_FRAME: 422,
  QUOTA_EXCEEDED: 429,
  TOO_MANY_ACCOUNTS: 429,
  INTERNAL_ERROR: 500,
  BUSY: 503,
  UNAVAILABLE: 503
};

/** A reply other than success. Its message is ours, and never quotes the request. */
export default class ApiError extends Error {
  constructor(code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
