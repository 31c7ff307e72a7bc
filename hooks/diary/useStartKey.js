import { useMutation } from "@tanstack/react-query";

import { useServices } from "../../context/ServicesContext";
import { createFamilyKey } from "../../services/keys";
import { useCommand } from "../useCommand";
import { useFamily } from "../useRecords";

/** A mutation that proposes the family's next key. */
export function useStartKey() {
  const send = useCommand();
  const { secrets } = useServices();
  const keyVersion = useFamily().keyVersion + 1;
  return useMutation({
    mutationFn: async () =>
      send("family.startKey", { keyVersion, keyCheck: await createFamilyKey(secrets) }),
  });
}
