import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Button } from "./Button";
import { ChunkyButton } from "./ChunkyButton";
import { Words } from "./Words";

export function Blank({
  pose = "waving",
  title,
  message,
  action,
  level = 2,
  chunky,
  compact,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { isShort, fontScale } = useLayout();
  const disc = compact || isShort ? 88 : 144;
  const Action = chunky ? ChunkyButton : Button;
  return (
    <View style={[styles.blank, { maxWidth: 400 * fontScale }, style]} {...rest}>
      <View style={[styles.disc, { width: disc, height: disc }]}>
        <Wren pose={pose} size={disc * 0.72} />
      </View>
      <Words variant={chunky ? "title" : "step"} heading={level} center>
        {title}
      </Words>
      {message ? (
        <Words variant={chunky ? "lead" : "body"} tone="muted" center>
          {message}
        </Words>
      ) : null}
      {action && <Action style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  blank: {
    flexGrow: 1,
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    gap: space.sm,
    width: "100%",
    padding: space.lg,
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
}));
