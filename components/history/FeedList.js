import { FlatList, StyleSheet } from "react-native";

import { space } from "../../design";

/** Only the days near the screen are mounted, and older ones are read as they come near. */
export function FeedList({ feed, header, ending, renderItem }) {
  return (
    <FlatList
      testID="feed"
      tabIndex={0}
      data={feed.entries}
      keyExtractor={dateOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={feed.hasMore ? null : ending}
      onEndReached={feed.showMore}
      onEndReachedThreshold={4}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function dateOf(entry) {
  return entry.day.date;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.xxl } });
