import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { motion } from "../../design";

/** Covers what has just appeared for a moment, so the second tap of a double tap presses nothing. */
export function DoubleTapGuard() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), motion.slow);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={styles.cover} /> : null;
}

const styles = StyleSheet.create({ cover: { position: "absolute", inset: 0, zIndex: 3 } });
