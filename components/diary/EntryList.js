import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet } from "react-native";

import { space } from "../../design";
import { useEntries } from "../../hooks/diary/useEntries";
import { useKeys } from "../../hooks/diary/useKeys";
import { useLayout } from "../../hooks/useLayout";
import { Column, Row } from "../ui";
import { EntryCard } from "./EntryCard";
import { KeyNotice } from "./KeyNotice";

/**
 * A diary, or the notes when `childId` is null. Only the entries on screen are opened, so years of
 * them cost no more than a week's. `intro` and `empty` show when the device can write.
 */
export function EntryList({ childId, entryPath, intro, empty }) {
  const { t } = useTranslation("diary");
  const { isWide, isLandscape, isLargeText } = useLayout();
  const entries = useEntries(childId);
  const { status, keys } = useKeys();
  const isDiary = childId !== null;
  const isReady = status === "ready";
  const isSplit = isDiary && isWide && isLandscape && !isLargeText;
  const lead = isReady ? intro : <KeyNotice isDiary={isDiary} />;

  const list = (
    <FlatList
      tabIndex={0}
      role="region"
      aria-label={t(isDiary ? "diary.entries" : "notes.title")}
      data={status === "loading" ? [] : entries}
      extraData={keys}
      initialNumToRender={4}
      windowSize={5}
      renderItem={({ item }) => <EntryCard entry={item} keys={keys} entryPath={entryPath} />}
      ListHeaderComponent={isSplit ? null : <Column>{lead}</Column>}
      ListEmptyComponent={isReady ? empty : null}
      style={styles.half}
      contentContainerStyle={styles.content}
    />
  );
  if (!isSplit) return list;

  return (
    <Row grow gap="xl" align="stretch">
      <ScrollView tabIndex={0} style={styles.half} contentContainerStyle={styles.content}>
        {lead}
      </ScrollView>
      {list}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.xxl },
});
