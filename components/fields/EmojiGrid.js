import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { plainEmoji } from "../../constants/emojiCatalogue";
import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Blank, Emoji, Touchable } from "../ui";

export function EmojiGrid({ entries, value, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useLayout();
  const columns = Math.floor((Math.min(width, sizes.sheet) - 2 * space.xl) / sizes.childTarget);

  function renderItem({ item }) {
    const selected = plainEmoji(item.emoji) === plainEmoji(value ?? "");
    return (
      <Touchable
        role="radio"
        aria-checked={selected}
        label={item.name}
        onPress={() => onPick(item.emoji)}
        style={[styles.cell, { width: `${100 / columns}%` }, selected && styles.selected]}
      >
        <Emoji emoji={item.emoji} size={40} />
      </Touchable>
    );
  }

  return (
    <FlatList
      key={columns}
      role="radiogroup"
      aria-label={t("emoji.title")}
      data={entries}
      numColumns={columns}
      keyExtractor={(entry) => entry.emoji}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <Blank
          compact
          level={3}
          pose="thinking"
          title={t("emoji.noMatch")}
          message={t("emoji.noMatchHint")}
        />
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingBottom: space.xl },
  cell: { alignItems: "center", justifyContent: "center", height: 60, borderRadius: radius.lg },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
