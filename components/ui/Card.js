import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { cardSpacing } from "./cardSpacing";
import { Touchable } from "./Touchable";

export function Card({ padding = "lg", gap = "md", style, ...rest }) {
  const styles = useStyles();
  const Frame = rest.onPress ? Touchable : View;
  return <Frame style={[styles.card, cardSpacing(padding, gap), style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
}));
