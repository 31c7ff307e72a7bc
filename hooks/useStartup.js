import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { fontFiles } from "../design/fonts";
import { openDevice } from "../services/device";

export function useStartup() {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const [isInOtherTab, setInOtherTab] = useState(false);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["device"],
    async queryFn() {
      await services.holdTabLock?.(() => setInOtherTab(true));
      return openDevice(services);
    },
    staleTime: Infinity,
    structuralSharing: false,
    retry: false,
  });

  function reopen() {
    refetch().then(() => setInOtherTab(false));
  }

  const isReady = !isFetching && (hasFonts || Boolean(fontError));
  return { device: isReady ? data : undefined, error, isInOtherTab, reopen };
}
