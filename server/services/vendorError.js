/** A vendor's refusal. Logs leave out every message, so its reason or status is also the `code`. */
export class VendorError extends Error {
  constructor(what, code = "unreachable") {
    super(`${what}: ${code}`);
    this.code = code;
  }
}
