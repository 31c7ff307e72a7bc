import { useQuery } from "@tanstack/react-query";

import { useSession } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { fetchRecovery } from "../../services/keys";
import { useFamily } from "../useRecords";

/** Whether the family has a recovery code for its current key. Nothing is claimed while offline. */
export function useRecovery() {
  const { api } = useSession();
  const { scope } = useOpenFamily();
  const { keyVersion } = useFamily();
  const { data, refetch } = useQuery({
    queryKey: ["recovery", scope],
    queryFn: () => fetchRecovery(api),
    retry: false,
  });
  return {
    createdAt: data?.createdAt,
    isMissing: data?.createdAt === null,
    isOutdated: Boolean(data?.createdAt) && data.keyVersion < keyVersion,
    refetch,
  };
}
