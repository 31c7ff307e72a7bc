import { useQuery } from "@tanstack/react-query";

import { useSession, useUser } from "../../context/DeviceContext";

/** A query for how this account signs in: `{ email, hasPassword, providers }`. */
export function useAccountDetails() {
  const { api } = useSession();
  const queryKey = ["account", useUser()?.uid];
  return useQuery({ queryKey, queryFn: () => api.get("/account"), retry: false, gcTime: 0 });
}
