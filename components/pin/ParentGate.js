import { router } from "expo-router";
import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InFrontContext } from "../../context/InFrontContext";
import { sizes } from "../../design";
import { useIsParentMode, useParentVisit } from "../../hooks/useParentMode";
import { Column, EmojiTile, Page } from "../ui";
import { PadHeading } from "./PadHeading";
import { PinCheck } from "./PinCheck";

/**
 * Every parent screen is inside this, so no link, gesture or notification gets round the PIN. Screens
 * that were open when it locked stay mounted but hidden, with their edits.
 */
export function ParentGate({ children }) {
  const isOpen = useIsParentMode();
  const isInFront = use(InFrontContext);
  const { begin, noteActivity } = useParentVisit();
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);

  return (
    <>
      {!isOpen && isInFront && <PinScreen onPass={begin} />}
      <View
        style={isOpen ? styles.open : styles.locked}
        onTouchStart={noteActivity}
        onPointerDown={noteActivity}
        onWheel={noteActivity}
        onKeyDownCapture={noteActivity}
        onChange={noteActivity}
      >
        <InFrontContext value={isOpen && isInFront}>{hasOpened && children}</InFrontContext>
      </View>
    </>
  );
}

function PinScreen({ onPass }) {
  const { t } = useTranslation("pin");
  const lock = <EmojiTile round emoji="🔒" size={64} tone="coin" />;
  const header = <PadHeading picture={lock} title={t("title")} />;
  return (
    <Page wide onClose={() => router.push("/who")}>
      <Column justify="center" style={styles.centred}>
        <PinCheck header={header} onPass={onPass} />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
  locked: { display: "none" },
  centred: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: sizes.form },
});
