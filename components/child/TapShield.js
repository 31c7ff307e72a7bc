import { use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { InFrontContext } from "../../context/InFrontContext";
import { motion } from "../../design";

/** Covers a screen as it comes to the front, so the second half of a double tap does not land on it. */
export function TapShield() {
  return use(InFrontContext) ? <BriefCover /> : null;
}

function BriefCover() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), motion.slow);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={styles.cover} /> : null;
}

const styles = StyleSheet.create({ cover: { position: "absolute", inset: 0, zIndex: 3 } });
