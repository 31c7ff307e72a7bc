import { z } from "zod/v3";

import { useSession } from "../../context/DeviceContext";
import { password } from "../../domain/schemas/account";
import { knownPassword } from "./useCredentials";
import { useRequestForm } from "./useRequestForm";

const proofSchema = z.object({ password: knownPassword });
const firstPasswordSchema = z.object({ password });
const changeSchema = z.object({ currentPassword: knownPassword, password });

export function usePasswordProof(onSent) {
  const { api } = useSession();
  return useRequestForm({
    schema: proofSchema,
    values: { password: "" },
    fieldOf: { wrong_password: "password" },
    send: (proof) => api.post("/account/verify", proof),
    onSent,
  });
}

export function usePasswordChange({ hasPassword, onSent }) {
  const { api } = useSession();
  return useRequestForm({
    schema: hasPassword ? changeSchema : firstPasswordSchema,
    values: { currentPassword: "", password: "" },
    fieldOf: { wrong_password: "currentPassword" },
    send: (passwords) => api.post("/account/password", passwords),
    onSent,
  });
}
