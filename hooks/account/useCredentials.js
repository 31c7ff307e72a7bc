import { useSession } from "../../context/DeviceContext";
import { credentialsSchema } from "../../domain/schemas/account";
import { resetRequestSchema, resetSchema, signInSchema } from "../../domain/schemas/accountForms";
import { useRequestForm } from "./useRequestForm";

const WAYS_IN = {
  register: { path: "/auth/register", schema: credentialsSchema },
  signIn: { path: "/auth/login", schema: signInSchema },
  reset: { path: "/auth/reset", schema: resetSchema },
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
    schema: resetRequestSchema,
    values: { email },
    send: (values) => api.post("/auth/forgot", values),
    onSent,
  });
}
