import { useServices } from "../../context/ServicesContext";
import { useServerConfig } from "../useServerConfig";

/** The sign-in providers that both this device and the server offer, each with its `name`. */
export function useProviders() {
  const { signInProviders } = useServices();
  const names = useServerConfig()?.signIn ?? [];
  return names.flatMap((name) => (signInProviders[name] ? { name, ...signInProviders[name] } : []));
}
