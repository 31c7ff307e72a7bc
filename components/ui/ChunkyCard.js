import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes } from "../../design";
import { cardSpacing } from "./cardSpacing";
import { lip, pressedDown } from "./lip";
import { Touchable } from "./Touchable";

export function ChunkyCard({ variant = "plain", padding = "lg", gap = "md", style, ...rest }) {
  const styles = useStyles();
  const look = [styles.card, styles[variant], cardSpacing(padding, gap), style];
  return rest.onPress ? (
    <Touchable style={look} pressedStyle={pressedDown} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

function solid(color) {
  return { backgroundColor: color, borderColor: color };
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.child, borderWidth: 2, marginBottom: sizes.lip },
  plain: { backgroundColor: colors.card, borderColor: colors.hairline, ...lip(colors.hairline) },
  current: { backgroundColor: colors.card, borderColor: colors.accent, ...lip(colors.accent) },
  tinted: { ...solid(colors.accentSoft), ...lip(colors.accentSoftLip) },
  done: solid(colors.primarySoft),
  waiting: solid(colors.coinSoft),
  flat: solid(colors.card),
  dashed: { borderColor: colors.hairline, borderStyle: "dashed" },
}));
