import { useQuery } from "@tanstack/react-query";

import { useSession } from "../context/DeviceContext";

/** Which outside services the server is set up for; undefined until it has answered. */
export function useServerConfig() {
  const { api } = useSession();
  const query = { queryKey: ["config"], queryFn: () => api.get("/config"), staleTime: Infinity };
  return useQuery(query).data;
}
