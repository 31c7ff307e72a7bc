import { themedStyles } from "../../context/ThemeContext";
import { EmojiTile } from "../ui";

/** The eyes that mean "have another look" on every child's screen. */
export function LookAgainMark({ size, style }) {
  const styles = useStyles();
  return <EmojiTile round emoji="👀" size={size} style={[styles.gold, style]} />;
}

const useStyles = themedStyles((colors) => ({ gold: { backgroundColor: colors.gold } }));
