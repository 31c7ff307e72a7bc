import { useSession } from "../../context/DeviceContext";
import { credentialsSchema, typedCode } from "../../domain/schemas/account";
import { string } from "../../domain/schemas/fields";
import { useRequestForm } from "./useRequestForm";

/** An existing password is simply right or wrong, whatever its length. */
export const knownPassword = string().min(1, "required");

const WAYS_IN = {
  register: { path: "/auth/register", schema: credentialsSchema },
  signIn: { path: "/auth/login", schema: credentialsSchema.extend({ password: knownPassword }) },
  reset: { path: "/auth/reset", schema: credentialsSchema.extend({ code: typedCode }) },
};

// What a second try hears when the first one worked but its answer was lost.
const PERHAPS_DONE = ["email_taken", "bad_reset_code"];

/** A form that ends with the parent signed in. `way` is "register", "signIn" or "reset". */
export function useCredentials(way, { email = "", onSent } = {}) {
  const session = useSession();
  const { path, schema } = WAYS_IN[way];

  async function send(credentials) {
    try {
      await session.signIn(path, credentials);
    } catch (error) {
      if (!PERHAPS_DONE.includes(error.code)) throw error;
      await session.signIn("/auth/login", credentials).catch(() => Promise.reject(error));
    }
  }

  return useRequestForm({
    schema,
    values: { email, password: "", code: "" },
    fieldOf: { email_taken: "email", bad_credentials: "password", bad_reset_code: "code" },
    send,
    onSent,
  });
}

export function useResetCodeRequest({ email = "", onSent }) {
  const { api } = useSession();
  return useRequestForm({
    schema: credentialsSchema.pick({ email: true }),
    values: { email },
    send: (values) => api.post("/auth/forgot", values),
    onSent,
  });
}
