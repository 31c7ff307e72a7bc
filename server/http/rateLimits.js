import { RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../apiError.js";

/** Middleware that lets one address through `points` times a minute. With no number, always. */
export function limitByAddress({ store, secrets }, name, points) {
  if (!points) return (req, res, next) => next();

  // Once an address is over its limit, its requests are refused without asking the database.
  const limiter = store.rateLimiter({
    keyPrefix: name,
    points,
    duration: 60,
    inMemoryBlockOnConsumed: points + 1,
  });

  return async (req, res, next) => {
    await limiter.consume(secrets.digest(`${req.ip}`)).catch((reason) => {
      if (!(reason instanceof RateLimiterRes)) throw reason;
      throw new ApiError("rate_limited", { retryAfter: Math.ceil(reason.msBeforeNext / 1000) });
    });
    next();
  };
}
