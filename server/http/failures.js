import { Refusal } from "../../domain/refusal.js";
import { ApiError } from "../apiError.js";

function toFailure(error) {
  if (error instanceof ApiError || error instanceof Refusal) return error;
  // Express and its parsers mark what they could not read with a 4xx status.
  if (error.status === 413) return new ApiError("body_too_large");
  if (error.status >= 400 && error.status < 500) return new ApiError("bad_request");
  return new ApiError("server_error", {}, error);
}

export function refuseUnknownRoute() {
  throw new ApiError("not_found");
}

export function answerFailure(log) {
  return (error, req, res, next) => {
    const failure = toFailure(error);
    if (failure.status >= 500) log.error({ err: failure.cause }, "request failed");
    if (res.headersSent) return next(failure);
    if (failure.details.retryAfter) res.set("Retry-After", failure.details.retryAfter);
    res.status(failure.status).json({ error: failure });
  };
}
