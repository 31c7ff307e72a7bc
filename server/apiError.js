import { LIMITS } from "../domain/limits.js";

const FAILURES = {
  invalid_input: [400, "The input is not valid."],
  bad_request: [400, "The request could not be read."],
  bad_image: [400, "Send one whole JPEG, PNG or WebP picture, in the field named image."],
  bad_receipt: [400, "The store does not know this as a purchase of premium."],
  bad_reset_code: [400, "That code is wrong, used or expired."],
  bad_credentials: [401, "That sign-in was not accepted."],
  unauthorized: [401, "The access token is missing, expired or not valid."],
  session_ended: [401, "The session has ended. Sign in again."],
  account_gone: [401, "The account no longer exists."],
  no_family: [403, "The account is not in a family."],
  owner_only: [403, "Only the family's owner can do this."],
  wrong_password: [403, "That is not the account's password."],
  bad_identity: [403, "That is not the identity this account signs in with."],
  not_found: [404, "There is nothing at this address."],
  not_configured: [404, "This server does not offer that."],
  bad_invite: [404, "That invite code is wrong, used or expired."],
  bad_key_code: [404, "That code is wrong, used or expired."],
  email_taken: [409, "An account already signs in with that e-mail address."],
  no_email: [409, "The account has no e-mail address to sign in with."],
  already_in_family: [409, "The account is already in a family."],
  owner_stays: [409, "The family's owner cannot be removed."],
  receipt_in_use: [409, "That subscription belongs to another family."],
  body_too_large: [413, `A request can be at most ${LIMITS.bodyBytes / 1e6} MB.`],
  image_too_large: [
    413,
    `A picture can be at most ${LIMITS.imageBytes / 2 ** 20} MB and ${LIMITS.imagePixels / 1e6} megapixels.`,
  ],
  locked: [429, "Too many wrong tries. Wait a few minutes."],
  rate_limited: [429, "Too many requests. Wait a moment."],
  server_error: [500, "Something went wrong on the server. Try again."],
  unavailable: [503, "A service that this needs is not answering. Try again."],
};

/** A route's "no", in the same shape as a command's Refusal. */
export class ApiError extends Error {
  constructor(code, details = {}, cause) {
    const [status, message] = FAILURES[code];
    super(message, { cause });
    Object.assign(this, { name: "ApiError", code, status, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** For the `catch` of a call to something outside this process. */
export function throwUnavailable(cause) {
  throw new ApiError("unavailable", {}, cause);
}
