import { StyleSheet } from "react-native";

/**
 * A style made from a few values, built once for each set of them. A browser applies such a style as
 * a class, and works a fresh object out again on every render.
 */
export function reusedStyle(describe) {
  const styles = new Map();
  return (...values) => {
    const key = values.join();
    if (!styles.has(key)) styles.set(key, StyleSheet.create({ one: describe(...values) }).one);
    return styles.get(key);
  };
}

export const squareOf = reusedStyle((size) => ({ width: size, height: size }));
