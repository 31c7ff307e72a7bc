import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import TreePalm from "lucide-react-native/icons/tree-palm";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, sizes, space } from "../../design";
import { useAddChild } from "../../hooks/children/useAddChild";
import { useLayout } from "../../hooks/useLayout";
import { Card, Grid, Icon, Words } from "../ui";

export function Shortcuts() {
  return (
    <Grid minWidth={64} maxColumns={4} gap="sm">
      <Shortcut name="routines" icon={ListChecks} onPress={() => router.push("/parent/routines")} />
      <Shortcut name="dayOff" icon={TreePalm} onPress={() => router.push("/parent/days-off")} />
      <Shortcut name="notes" icon={NotebookPen} onPress={() => router.push("/parent/notes")} />
      <AddChild />
    </Grid>
  );
}

function AddChild() {
  return <Shortcut name="addChild" icon={UserPlus} onPress={useAddChild()} />;
}

function Shortcut({ name, icon, onPress }) {
  const { t } = useTranslation("today");
  const { isWide, isLargeText } = useLayout();
  const isAcross = isWide && !isLargeText;
  return (
    <Card
      padding="none"
      gap={isAcross ? "sm" : "none"}
      onPress={onPress}
      style={[styles.tile, isAcross && styles.across]}
    >
      <Icon icon={icon} size={22} tone="primary" />
      <Words variant={isAcross ? "strong" : "label"} center>
        {t(`shortcuts.${name}`)}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.field,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  across: { flexDirection: "row" },
});
