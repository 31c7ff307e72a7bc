import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EMOJI_CATALOGUE, EMOJI_GROUPS } from "../../constants/emojiCatalogue";
import { space } from "../../design";
import { searchEmoji } from "../../utils/emoji";
import { Chip, Sheet } from "../ui";
import { EmojiGrid } from "./EmojiGrid";
import { TextField } from "./TextField";

export function EmojiPicker({ visible, onClose, ...rest }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t("emoji.title")} onClose={onClose} scroll={false}>
      <Catalogue {...rest} />
    </Sheet>
  );
}

function Catalogue({ value, onPick, firstGroup = "washing" }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState(firstGroup);
  const isSearching = query.trim() !== "";
  const entries = isSearching
    ? searchEmoji(query)
    : EMOJI_CATALOGUE.filter((entry) => entry.group === group);

  return (
    <>
      <TextField
        hideLabel
        label={t("emoji.search")}
        placeholder={t("emoji.searchHint")}
        value={query}
        onChange={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!isSearching && (
        <ScrollView
          horizontal
          role="radiogroup"
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.groups}
        >
          {[...new Set([firstGroup, ...EMOJI_GROUPS])].map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`emoji.group.${name}`)}
              selected={name === group}
              onPress={() => setGroup(name)}
            />
          ))}
        </ScrollView>
      )}
      <EmojiGrid key={group} entries={entries} value={value} onPick={onPick} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  groups: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xs },
});
