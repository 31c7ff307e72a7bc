import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, sizes, space } from "../../design";
import { emojiName } from "../../utils/emoji";
import { Avatar, EmojiTile, Icon, Touchable } from "../ui";
import { EmojiPicker } from "./EmojiPicker";
import { FieldFrame } from "./FieldFrame";

export function EmojiField({
  value,
  onChange,
  firstGroup,
  size = sizes.field,
  avatarColor,
  ...frame
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const name = value ? emojiName(value) : t("input.notSet");

  function pick(emoji) {
    setOpen(false);
    onChange(emoji);
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        label={t("input.chosen", { label: frame.label, value: name })}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        {avatarColor ? (
          <Avatar child={{ avatar: value, color: avatarColor }} size={size} />
        ) : (
          <EmojiTile emoji={value ?? ""} size={size} />
        )}
        <View style={[styles.pencil, avatarColor && styles.onRim]}>
          <Icon icon={Pencil} size={Math.max(10, size / 6)} tone="muted" strokeWidth={2.6} />
        </View>
      </Touchable>
      <EmojiPicker
        visible={isOpen}
        value={value}
        firstGroup={firstGroup}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  opener: { alignSelf: "flex-start", borderRadius: radius.md },
  pencil: {
    position: "absolute",
    end: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.resting,
  },
  onRim: { end: 0, bottom: 0, padding: 6 },
}));
