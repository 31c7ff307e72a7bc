import PartyPopper from "lucide-react-native/icons/party-popper";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { svg } from "../../design/drawings";
import { useFeedback } from "../../hooks/useFeedback";
import { useLayout } from "../../hooks/useLayout";
import { sayAloud } from "../../services/speech";
import { Drawing, Wren } from "../art";
import { Confetti, Moving } from "../celebrate";
import { ChildFrame, Headline, Scene } from "../child";
import { Avatar, ChunkyButton, Overlay, Words } from "../ui";
import { Rosette } from "./Rosette";

export function CeremonyStage({ child, threshold, onAccept }) {
  const { t } = useTranslation("trophies");
  const { isRoomy, isLargeText } = useLayout();
  const play = useFeedback();
  const title = t("ceremony.title");
  const praise = t("ceremony.praise", { name: child.name, threshold });

  useEffect(() => {
    play("fanfare");
    if (child.readAloud) sayAloud(`${title} ${praise}`);
  }, [play, child.readAloud, title, praise]);

  return (
    <Overlay label={title} onClose={onAccept}>
      <View tabIndex={-1} onAccessibilityEscape={onAccept} style={styles.focusHolder}>
        <ChildFrame
          key={threshold}
          tinted
          header={<Avatar onTint child={child} size={56} />}
          footer={
            <ChunkyButton
              large
              icon={PartyPopper}
              label={t("ceremony.accept")}
              onPress={onAccept}
            />
          }
          overlay={<Confetti />}
        >
          <Scene picture={<Spotlight threshold={threshold} />}>
            <Headline>{title}</Headline>
            <Words variant={isRoomy && !isLargeText ? "title" : "step"} tone="accent" center>
              {praise}
            </Words>
          </Scene>
        </ChildFrame>
      </View>
    </Overlay>
  );
}

function Spotlight({ threshold }) {
  const { colors } = useTheme();
  const { width, height, isLandscape } = useLayout();
  const size = Math.min(
    560,
    ...(isLandscape ? [width / 2, height - 220] : [width - 32, height - 330]),
  );
  return (
    <View style={[styles.spotlight, { width: size, height: size }]}>
      <Moving move="turn" times={10} style={styles.rays}>
        <Drawing markup={raysIn(colors.gold)} size={size} />
      </Moving>
      <Moving move="arrive" slower={1.8}>
        <Rosette isEarned threshold={threshold} size={size * 0.56} />
      </Moving>
      <Moving move="hop" times={4} slower={1.4} style={styles.wren}>
        <Wren pose="cheering" size={size * 0.3} />
      </Moving>
    </View>
  );
}

function raysIn(color) {
  const rays = Array.from(
    { length: 12 },
    (_, ray) => `<path d="M0 0L-7-50H7z" transform="rotate(${ray * 30})"/>`,
  );
  return svg(
    "-50 -50 100 100",
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="50">`,
    `<stop offset=".4" stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>`,
    `</radialGradient><g fill="url(#fade)">${rays.join("")}</g>`,
  );
}

const styles = StyleSheet.create({
  focusHolder: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  spotlight: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  rays: { position: "absolute" },
  wren: { position: "absolute", left: 0, bottom: 0 },
});
