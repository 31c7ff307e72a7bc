import { useMutation } from "@tanstack/react-query";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { Column } from "../ui";
import { RequestFailure } from "./RequestFailure";

/** Each provider's own button. `send(name, credential)` takes its answer to the server. */
export function ProviderButtons({ providers, send }) {
  const { t } = useTranslation("account");
  const { isDark } = useTheme();
  const { mutate, isPending, error } = useMutation({
    async mutationFn({ name, askForCredential }) {
      const credential = await askForCredential();
      if (credential) await send(name, credential);
    },
  });

  return (
    <Column gap="sm" aria-busy={isPending} style={isPending && styles.waiting}>
      <Suspense>
        {providers.map((provider) => (
          <provider.Button key={provider.name} isDark={isDark} onPress={() => mutate(provider)} />
        ))}
      </Suspense>
      <RequestFailure error={error} wording={{ bad_credentials: t("providerRefused") }} />
    </Column>
  );
}

const styles = StyleSheet.create({ waiting: { opacity: 0.5, pointerEvents: "none" } });
