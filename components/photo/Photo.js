import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { cardboard } from "../../design/jigsaw";

/** A photo on this device, filling its parent. With no `label` it is decoration. */
export function Photo({ uri, label = "", style, ...rest }) {
  return (
    <Image
      source={{ uri }}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      // A copy in the disk cache would outlive a sign-out.
      cachePolicy="memory"
      style={[styles.photo, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", height: "100%", backgroundColor: cardboard.paper, pointerEvents: "none" },
});
