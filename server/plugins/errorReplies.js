import ApiError from "../ApiError.js";

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError("INVALID_REQUEST", `${error.message}.`);
  if (error.statusCode === 413) return new ApiError("BODY_TOO_LARGE", "The body is too large.");
  if (error.statusCode === 415) {
    return new ApiError("WRONG_CONTENT_TYPE", "This call does not take that Content-Type.");
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError("INVALID_REQUEST", "The request's address or body is malformed.");
  }
  return null;
}

/** Every failure is answered as `{ code, message }`. */
export function sendError(error, request, reply) {
  const known = asApiError(error);
  if (!known && !reply.raw.destroyed) request.log.error({ err: error }, "Request failed");
  const { statusCode, code, message, retryAfterSeconds } =
    known ?? new ApiError("INTERNAL_ERROR", "The server failed. Try again later.");
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  if (statusCode === 401) reply.header("www-authenticate", "Bearer");
  // Discard what is left of the upload, or a client that is still sending never sees the reply.
  request.raw.unpipe().resume();
  return reply.code(statusCode).send({ code, message });
}
