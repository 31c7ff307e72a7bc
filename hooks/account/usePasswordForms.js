import { useSession } from "../../context/DeviceContext";
import {
  firstPasswordSchema,
  passwordChangeSchema,
  passwordProofSchema,
} from "../../domain/schemas/accountForms";
import { useRequestForm } from "./useRequestForm";

export function usePasswordProof(onSent) {
  const { api } = useSession();
  return useRequestForm({
    schema: passwordProofSchema,
    values: { password: "" },
    fieldOf: { wrong_password: "password" },
    send: (proof) => api.post("/account/verify", proof),
    onSent,
  });
}

export function usePasswordChange({ hasPassword, onSent }) {
  const { api } = useSession();
  return useRequestForm({
    schema: hasPassword ? passwordChangeSchema : firstPasswordSchema,
    values: { currentPassword: "", password: "" },
    fieldOf: { wrong_password: "currentPassword" },
    send: (passwords) => api.post("/account/password", passwords),
    onSent,
  });
}
