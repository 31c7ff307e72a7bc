import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { cardboard } from "../../design/jigsaw";
import { cropSide, slidBy, zoomedTo } from "../../domain/jigsaw/crop";
import { CutLines } from "../jigsaw";
import { Photo } from "../photo";

/** The photo under a fixed square with the cut drawn on it. It moves by drag and by pinch. */
export function Cropper({ photo, crop, cut, width, height, onChange }) {
  const { t } = useTranslation("puzzles");
  const styles = useStyles();
  const size = height - 2 * space.md;
  const pointsPerPixel = size / cropSide(photo, 1);
  const shown = { width: photo.width * pointsPerPixel, height: photo.height * pointsPerPixel };
  const margin = (width - size) / 2;

  const live = useSharedValue(crop);
  useEffect(() => live.set(crop), [live, crop]);

  const drag = Gesture.Pan()
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      live.set(slidBy(photo, live.get(), changeX / size, changeY / size));
    })
    .onEnd(() => scheduleOnRN(onChange, live.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      live.set(zoomedTo(photo, live.get(), live.get().zoom * scaleChange));
    })
    .onEnd(() => scheduleOnRN(onChange, live.get()));

  const placement = useAnimatedStyle(() => {
    const { x, y, zoom, turns } = live.get();
    return {
      transform: [
        { rotate: `${turns * 90}deg` },
        { scale: zoom },
        { translateX: (photo.width / 2 - x) * pointsPerPixel },
        { translateY: (photo.height / 2 - y) * pointsPerPixel },
      ],
    };
  });

  return (
    <GestureHandlerRootView style={{ height }}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View accessible role="img" aria-label={t("crop.label")} style={styles.stage}>
          <Animated.View style={[styles.photo, shown, placement]}>
            <Photo uri={photo.uri} contentFit="fill" />
          </Animated.View>
          <View style={[styles.shade, { borderLeftWidth: margin, borderRightWidth: margin }]} />
          <View style={[styles.square, { width: size, height: size }]}>
            <CutLines cut={cut} size={size} />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.lg,
    backgroundColor: colors.outline,
  },
  photo: { position: "absolute" },
  shade: { position: "absolute", inset: 0, borderWidth: space.md, borderColor: colors.scrim },
  square: { outlineWidth: 2, outlineStyle: "solid", outlineColor: cardboard.paper },
}));
