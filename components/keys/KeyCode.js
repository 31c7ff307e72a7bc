import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

import { fonts, radius } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Column, Row, Words } from "../ui";

/** A code to scan, and the same code to type. The QR is black on white in either appearance. */
export const KeyCode = memo(function KeyCode({ code, children }) {
  const { t } = useTranslation("diary");
  const { isShort, isNarrow, isLargeText } = useLayout();
  const { size, data } = encode(code, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  const lines = code
    .match(isLargeText ? /.{8}/g : /.{16}/g)
    .map((line) => line.match(/.{4}/g).join(" "));
  const width = size * (isShort || isNarrow ? 5 : 7);
  const Frame = isShort ? Row : Column;

  return (
    <Frame align="center" justify="center">
      <View accessible role="img" aria-label={t("keys.qr")} style={styles.qr}>
        <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
          <Rect width={size} height={size} fill="white" />
          <Path d={squares.join("")} fill="black" />
        </Svg>
      </View>
      <Column align="center" style={styles.typed}>
        <Words
          selectable
          center
          testID="key-code"
          variant={isShort || isNarrow || isLargeText ? "section" : "step"}
          style={styles.code}
        >
          {lines.join("\n")}
        </Words>
        {children}
      </Column>
    </Frame>
  );
});

const styles = StyleSheet.create({
  qr: { borderRadius: radius.lg, overflow: "hidden" },
  typed: { flexShrink: 1, maxWidth: "100%" },
  code: { fontFamily: fonts.bold, letterSpacing: 2 },
});
