import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";

/**
 * A ring of which `share` is left, clockwise from the top. It is two half rings that turn out of
 * sight, so a running timer only moves views and never draws a path again. Gold, because a red ring
 * round a picture reads as "forbidden".
 */
export function TimerRing({ share, size, thickness, track = "sunken", children }) {
  const { colors } = useTheme();
  const square = { width: size, height: size };
  const ring = { ...square, borderRadius: size / 2, borderWidth: thickness };
  const half = [styles.half, { width: size / 2, height: size, left: size / 2 }];
  const end = {
    width: thickness,
    height: thickness,
    borderRadius: thickness,
    backgroundColor: colors.gold,
  };
  const turned = (degrees) => [styles.layer, square, { transform: [{ rotate: `${degrees}deg` }] }];
  const uncrop = { left: -size / 2 };
  const sweep = share * 360;

  function arcFrom(start) {
    return (
      <View style={turned(start)}>
        <View style={half}>
          <View style={[turned(Math.min(0, sweep - start - 180)), uncrop]}>
            <View style={half}>
              <View style={[styles.layer, ring, uncrop, { borderColor: colors.gold }]} />
            </View>
          </View>
        </View>
        <View style={end} />
      </View>
    );
  }

  return (
    <View style={[styles.centred, square]}>
      <View style={[styles.layer, ring, { borderColor: colors[track] }]} />
      {sweep > 0 && arcFrom(0)}
      {sweep > 180 && arcFrom(180)}
      {sweep > 0 && (
        <View style={turned(sweep)}>
          <View style={end} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  layer: { position: "absolute", top: 0, left: 0, alignItems: "center" },
  half: { position: "absolute", overflow: "hidden" },
});
