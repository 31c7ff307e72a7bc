import { create as createClient } from "axios";

const TIMEOUT_MS = 15_000;

/** `code` is the API's error code, or "offline" when no answer of the API's arrived. */
export class ApiError extends Error {
  constructor({ status, data: body } = {}) {
    const { code, message, ...details } = body?.error ?? { code: "offline" };
    super(code);
    Object.assign(this, { name: "ApiError", code, status, details, body });
  }
}

/** Takes an axios request and resolves to the answer's body, or throws an ApiError. */
export function createHttp(baseURL) {
  let client;

  return async function send(request) {
    // Made on first use, as the first screen needs no network.
    client ??= createClient({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
    const response = await client.request(request).catch(() => {
      throw new ApiError();
    });
    const { status, data, headers } = response;
    // A hotel's wifi page answers 200 too.
    const isOurs = /^(application\/json|image\/)/.test(headers["content-type"]);
    if (status === 204 || (status < 300 && isOurs)) return data;
    throw new ApiError(typeof data?.error?.code === "string" ? response : undefined);
  };
}
