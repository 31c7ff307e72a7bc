import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { FamilyProvider, useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { useFirstChild } from "../../hooks/account/useFirstChild";
import { useChecklistUpkeep } from "../../hooks/checklist/useChecklistUpkeep";
import { useKeyUpkeep } from "../../hooks/diary/useKeyUpkeep";
import { useNotificationTaps } from "../../hooks/notifications/useNotificationTaps";
import { useNotificationUpkeep } from "../../hooks/notifications/useNotificationUpkeep";
import { useQuietWithoutFamily } from "../../hooks/notifications/useQuietWithoutFamily";
import { useUnclaimedPurchase } from "../../hooks/premium/useReceipts";
import { usePhotoSync } from "../../hooks/puzzles/usePhotoSync";
import { useFamily } from "../../hooks/useRecords";
import { useSoonAfterPaint } from "../../hooks/useSoonAfterPaint";
import { useSyncLoop } from "../../hooks/useSyncLoop";
import { useDraggingParts } from "../dragging";
import { AfterFirstPaint } from "../lists";
import { Banner } from "../ui";

/** What goes on for as long as a family is open, whichever screen shows. */
export function FamilyTasks() {
  useQuietWithoutFamily();
  return (
    <FamilyProvider>
      <AfterFirstPaint>
        <Syncing />
      </AfterFirstPaint>
    </FamilyProvider>
  );
}

function Syncing() {
  useSyncLoop();
  return useFamily() ? (
    <>
      <AfterFirstPaint>
        <Upkeep />
        <NotificationTaps />
      </AfterFirstPaint>
      <StorageWarning />
    </>
  ) : null;
}

function Upkeep() {
  useSoonAfterPaint(useOpenFamily().warmUp);
  useDraggingParts();
  useFirstChild();
  useChecklistUpkeep();
  usePhotoSync();
  useKeyUpkeep();
  useNotificationUpkeep();
  useUnclaimedPurchase();
  return null;
}

// Apart from the rest, as it renders at each change of screen.
function NotificationTaps() {
  useNotificationTaps();
  return null;
}

function StorageWarning() {
  const { t } = useTranslation("shell");
  if (!useFamilyState((state) => state.isStorageFailing)) return null;
  return (
    <SafeAreaView edges={["left", "right", "bottom"]}>
      <Banner
        tone="danger"
        icon={HardDrive}
        title={t("storageFull.title")}
        message={t("storageFull.message")}
      />
    </SafeAreaView>
  );
}
