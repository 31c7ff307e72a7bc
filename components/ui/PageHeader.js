import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, space } from "../../design";
import { RoundButton } from "./RoundButton";
import { Row } from "./Stack";
import { Words } from "./Words";

// A layout provides what every page under it shows beside its title, such as the offline chip.
export const PageStatus = createContext(null);

export function PageHeader({
  title,
  eyebrow,
  leading,
  afterTitle,
  onBack,
  onClose,
  actions,
  style,
}) {
  const { t } = useTranslation();
  const status = useContext(PageStatus);
  const leave = onBack ?? onClose;
  return (
    <Row wrap gap="sm" style={[styles.header, style]}>
      <Row gap="sm" style={styles.start}>
        {leave && (
          <RoundButton
            icon={onBack ? ArrowLeft : X}
            label={t(onBack ? "back" : "close")}
            onPress={() => leave()}
            style={styles.leave}
          />
        )}
        {leading}
        <View style={styles.titles}>
          {eyebrow ? (
            <Words variant="label" tone="muted">
              {eyebrow}
            </Words>
          ) : null}
          {title ? (
            <Words variant={leave ? "step" : "title"} heading={1} numberOfLines={2}>
              {title}
            </Words>
          ) : null}
        </View>
        {afterTitle ? <View style={styles.afterTitle}>{afterTitle}</View> : null}
      </Row>
      <Row wrap gap="sm" style={styles.end}>
        {status}
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.sm },
  start: { maxWidth: "100%", minHeight: sizes.target },
  end: { marginStart: "auto" },
  leave: { marginStart: -10, marginEnd: -space.xs },
  afterTitle: { flexShrink: 1, marginStart: space.xs },
  titles: { flexShrink: 1 },
});
