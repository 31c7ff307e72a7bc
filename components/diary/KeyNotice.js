import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";

import { useKeys } from "../../hooks/diary/useKeys";
import { KeyPending } from "../keys";
import { Blank } from "../ui";

/** Why nothing can be written on this device, and the way forward. */
export function KeyNotice({ isDiary }) {
  const { t } = useTranslation("diary");
  const { status } = useKeys();
  if (status !== "locked" && status !== "ready") return <KeyPending />;
  return (
    <Blank
      compact
      chunky={isDiary}
      pose="thinking"
      title={t(isDiary ? "locked.diaryTitle" : "locked.notesTitle")}
      message={t(isDiary ? "locked.diaryMessage" : "locked.notesMessage")}
      action={{
        label: t(isDiary ? "locked.diaryAction" : "locked.notesAction"),
        icon: KeyRound,
        onPress: () => router.push("/parent/keys"),
      }}
    />
  );
}
