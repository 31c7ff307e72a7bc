import { FlatList, ScrollView, StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Row } from "../ui";

const ASIDE_WIDTH = 330;
// An item and not a footer, which a fast scroll would reach while older days were still to mount.
const END = "end";

export function useHasAside() {
  const { isWide, isLargeText } = useLayout();
  return isWide && !isLargeText;
}

/**
 * Days in a list that mounts only those near the screen and reads older ones as they come near.
 * `lead` sits beside the list where there is room, and else scrolls away above it.
 */
export function FeedList({ feed, lead, ending, renderDay, listRef }) {
  const hasAside = useHasAside();
  return (
    <Row grow gap="xl" align="stretch">
      {hasAside && (
        <ScrollView tabIndex={0} style={styles.aside}>
          {lead}
        </ScrollView>
      )}
      <FlatList
        ref={listRef}
        testID="feed"
        tabIndex={0}
        data={feed.hasMore ? feed.entries : [...feed.entries, END]}
        keyExtractor={keyOf}
        renderItem={({ item }) => (item === END ? ending : renderDay(item))}
        ListHeaderComponent={hasAside ? null : lead}

        onEndReached={feed.showMore}
        onEndReachedThreshold={4}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Row>
  );
}

function keyOf(item) {
  return item === END ? END : item.day.date;
}

const styles = StyleSheet.create({
  aside: { flexGrow: 0, flexShrink: 0, width: ASIDE_WIDTH },
  list: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.xxl },
});
