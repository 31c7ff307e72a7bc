import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { FamilyProvider, useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { useFamily } from "../../hooks/useRecords";
import { Loading, Page, Trouble } from "../ui";
import { ScreenScope } from "./ScreenScope";

/** Screens inside can count on a loaded family, so none shows a false "nothing yet". */
export function FamilyGate({ children }) {
  return (
    <FamilyProvider>
      <ScreenScope>
        <OnceLoaded>{children}</OnceLoaded>
      </ScreenScope>
    </FamilyProvider>
  );
}

function OnceLoaded({ children }) {
  return useFamily() ? children : <FirstLoad />;
}

function FirstLoad() {
  const { t } = useTranslation("shell");
  const isOffline = useFamilyState((state) => state.isOffline);
  const retry = useMutation({ mutationFn: useOpenFamily().sync });
  return (
    <Page>
      {isOffline ? (
        <Trouble
          level={1}
          title={t("firstLoad.title")}
          message={t("firstLoad.message")}
          busy={retry.isPending}
          onRetry={retry.mutate}
        />
      ) : (
        <Loading message={t("firstLoad.waiting")} />
      )}
    </Page>
  );
}
