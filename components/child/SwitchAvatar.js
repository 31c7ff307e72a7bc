import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, sizes } from "../../design";
import { useChild } from "../../hooks/useChild";
import { Avatar, Touchable } from "../ui";

/** Says whose screen this is, and leads to the picker: the first of two taps to a sibling's day. */
export function SwitchAvatar({ size = sizes.childTarget }) {
  const { t } = useTranslation("child");
  const child = useChild();
  return (
    <Touchable label={t("switch", { name: child.name })} onPress={openPicker} style={styles.target}>
      <Avatar onTint child={child} size={size} />
    </Touchable>
  );
}

export function openPicker() {
  router.dismissTo("/who");
}

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.childTarget,
    minHeight: sizes.childTarget,
    borderRadius: radius.pill,
  },
});
