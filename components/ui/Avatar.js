import { memo } from "react";

import { themeFor } from "../../design";
import { EmojiTile } from "./EmojiTile";

// The disc stays pale in the dark too, where a panda's ears would otherwise vanish.
export const Avatar = memo(function Avatar({ child, size = 44, onTint, style }) {
  const { colors } = themeFor("light", child.color);
  const disc = { backgroundColor: onTint ? colors.card : colors.accentSoft };
  return <EmojiTile round emoji={child.avatar} size={size} style={[disc, style]} />;
});
