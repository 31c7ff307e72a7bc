import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { motion } from "../../design";
import { Column } from "../ui";

/**
 * Takes no taps for a moment after `contents` changes. When a card leaves, the next slides under the
 * finger, and the second half of a double tap would decide that one too.
 */
export function Steady({ contents, ...column }) {
  const [settled, setSettled] = useState(contents);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(contents), motion.doubleTap);
    return () => clearTimeout(timer);
  }, [contents]);
  return <Column style={[styles.fill, settled !== contents && styles.shifting]} {...column} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, shifting: { pointerEvents: "none" } });
