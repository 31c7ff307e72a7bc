import { MutationObserver, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useOpenFamily } from "../context/FamilyContext";
import { Refusal } from "../domain/refusal";
import { askForPremium } from "../services/paywall";
import { showToast } from "../services/toast";
import { describeError } from "../utils/describeError";

/**
 * `send(type, input)` applies a command at once and queues it for the server; a list of inputs sends
 * one command each. It resolves to false on a refusal, which it has already explained. A free limit
 * opens the Paywall, and the command goes ahead if the parent subscribes.
 */
export function useCommand() {
  const { dispatch } = useOpenFamily();
  const queryClient = useQueryClient();

  return useCallback(
    async function send(type, inputs) {
      // Not useMutation, whose pending and success states would render the screen twice a tick.
      const mutation = new MutationObserver(queryClient, { mutationFn: dispatch, gcTime: 0 });
      try {
        await mutation.mutate([inputs].flat().map((input) => ({ type, input })));
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (error.status === 402) {
          return (await askForPremium(error.details.table)) && send(type, inputs);
        }
        showToast({ message: describeError(error) });
        return false;
      } finally {
        mutation.reset();
      }
    },
    [dispatch, queryClient],
  );
}
