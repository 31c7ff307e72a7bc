import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { motion } from "../../design";

/** Covers a new screen for a moment, so the second half of a double tap does not land on it. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), motion.slow);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={styles.shield} /> : null;
}

const styles = StyleSheet.create({ shield: { position: "absolute", inset: 0, zIndex: 3 } });
