import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { Emoji } from "../ui";
import { Photo } from "./Photo";

/** A rounded square, as wide as its parent or `size`, with a piece in it until its photo is here. */
export function PhotoTile({ uri, label, size = "100%", rounding = "xl", style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, borderRadius: radius[rounding] }, style]}>
      {uri && <Photo uri={uri} label={label} style={styles.photo} />}
      {!uri && !children && <Emoji emoji="🧩" size={40} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 1,
    overflow: "hidden",
    backgroundColor: colors.sunken,
  },
  photo: { position: "absolute" },
}));
