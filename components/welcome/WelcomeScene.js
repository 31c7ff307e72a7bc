import Check from "lucide-react-native/icons/check";
import { useEffect, useState } from "react";
import { Animated, Easing, Platform, View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { palettes, radius, shadows } from "../../design";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { Coin, Logo } from "../art";
import { EmojiTile, Icon } from "../ui";

const STORY_MS = 2200;
const POP = 0.14;
const ORBIT = 0.39;

// Clockwise round the wren: three steps are ticked, coins come in, and they buy the two treats.
// `turn` is degrees from the top, `at` a moment of the story, and sizes are shares of the scene.
const TILES = [
  { emoji: "🎒", turn: 252, tilt: -7, tickAt: 0.1 },
  { emoji: "🪥", turn: 318, tilt: -11, tickAt: 0.28 },
  { emoji: "👕", turn: 28, tilt: 9, tickAt: 0.46 },
  { emoji: "🧩", turn: 124, tilt: 12 },
  { emoji: "🍿", turn: 188, tilt: 4 },
];
const COINS = [
  { turn: 62, share: 0.065, at: 0.66 },
  { turn: 76, share: 0.095, at: 0.74 },
  { turn: 90, share: 0.065, at: 0.82 },
];

/** The whole product in one picture. With `plays`, its ticks and coins arrive in turn. */
export function WelcomeScene({ size, plays }) {
  const styles = useStyles();
  const story = useStory(plays);
  const square = (share) => ({ width: size * share, height: size * share });

  function onOrbit(turn, share) {
    const angle = (turn * Math.PI) / 180;
    return {
      position: "absolute",
      left: size * (0.5 + ORBIT * Math.sin(angle) - share / 2),
      top: size * (0.5 - ORBIT * Math.cos(angle) - share / 2),
    };
  }

  function popping(at) {
    const inputRange = [at, at + POP * 0.6, at + POP];
    const scale = story.interpolate({
      inputRange,
      outputRange: [0, 1.25, 1],
      extrapolate: "clamp",
    });
    return { transform: [{ scale }] };
  }

  return (
    <View aria-hidden style={[styles.centred, square(1)]}>
      <View style={[styles.orbit, square(ORBIT * 2)]} />
      <View style={[styles.halo, square(0.56)]} />
      <Logo size={size * 0.47} />
      {COINS.map(({ turn, share, at }) => (
        <Animated.View key={turn} style={[onOrbit(turn, share), popping(at)]}>
          <Coin size={size * share} />
        </Animated.View>
      ))}
      {TILES.map(({ emoji, turn, tilt, tickAt }) => (
        <EmojiTile
          key={emoji}
          emoji={emoji}
          size={size * 0.19}
          style={[onOrbit(turn, 0.19), styles.tile, { transform: [{ rotate: `${tilt}deg` }] }]}
        >
          {tickAt && (
            <Animated.View style={[styles.centred, styles.tick, square(0.075), popping(tickAt)]}>
              <Icon icon={Check} size={size * 0.048} tone="onPrimary" strokeWidth={3.5} />
            </Animated.View>
          )}
        </EmojiTile>
      ))}
    </View>
  );
}

// React Native's own Animated, so that the first screen does not wait for reanimated to load.
function useStory(plays) {
  const isStill = usePrefersCalm() || !plays;
  const [story] = useState(() => new Animated.Value(isStill ? 1 : 0));

  useEffect(() => {
    const telling = Animated.timing(story, {
      toValue: 1,
      duration: isStill ? 0 : STORY_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== "web",
    });
    telling.start();
    return () => telling.stop();
  }, [story, isStill]);

  return story;
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: "center", justifyContent: "center" },
  orbit: {
    position: "absolute",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.gold,
    opacity: 0.55,
  },
  halo: {
    position: "absolute",
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
    opacity: 0.18,
  },
  // Pale in the dark too, like the coin they circle.
  tile: { backgroundColor: palettes.light.card, boxShadow: shadows.resting },
  tick: {
    position: "absolute",
    top: "-12%",
    right: "-12%",
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
