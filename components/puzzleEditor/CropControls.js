import Slider from "@react-native-community/slider";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { sizes } from "../../design";
import { MAX_ZOOM, slidBy, turned, zoomedTo } from "../../domain/jigsaw/crop";
import { Button, Column, RoundButton, Row } from "../ui";

const ZOOM_STEP = 0.25;
const NUDGES = [
  { name: "left", icon: ArrowLeft, by: [-0.1, 0] },
  { name: "up", icon: ArrowUp, by: [0, -0.1] },
  { name: "down", icon: ArrowDown, by: [0, 0.1] },
  { name: "right", icon: ArrowRight, by: [0.1, 0] },
];

/** Everything the Cropper's gestures do, without a gesture. */
export function CropControls({ photo, crop, onChange }) {
  const { t } = useTranslation("puzzles");
  const { colors } = useTheme();
  const zoomTo = (zoom) => onChange(zoomedTo(photo, crop, zoom));

  return (
    <Column gap="none">
      <Row gap="xs">
        <RoundButton
          repeatable
          icon={ZoomOut}
          label={t("crop.zoomOut")}
          onPress={() => zoomTo(crop.zoom - ZOOM_STEP)}
        />
        <Slider
          aria-label={t("crop.zoom")}
          aria-valuemin={100}
          aria-valuemax={MAX_ZOOM * 100}
          aria-valuenow={Math.round(crop.zoom * 100)}
          minimumValue={1}
          maximumValue={MAX_ZOOM}
          value={crop.zoom}
          onValueChange={zoomTo}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <RoundButton
          repeatable
          icon={ZoomIn}
          label={t("crop.zoomIn")}
          onPress={() => zoomTo(crop.zoom + ZOOM_STEP)}
        />
      </Row>
      <Row wrap gap="none">
        {NUDGES.map(({ name, icon, by }) => (
          <RoundButton
            key={name}
            repeatable
            icon={icon}
            label={t(`crop.${name}`)}
            onPress={() => onChange(slidBy(photo, crop, ...by))}
          />
        ))}
        <Button
          repeatable
          variant="text"
          icon={RotateCw}
          label={t("crop.turn")}
          onPress={() => onChange(turned(crop))}
          style={styles.turn}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.target },
  turn: { marginStart: "auto" },
});
