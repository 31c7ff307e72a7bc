import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { RoundButton } from "./RoundButton";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";
import { useTone } from "./useTone";
import { Words } from "./Words";

export function Banner({
  title,
  message,
  tone = "coin",
  icon,
  emoji,
  action,
  onDismiss,
  style,
  ...rest
}) {
  const { t } = useTranslation();
  const { fill, ink } = useTone(tone);
  // Large text on a phone needs the banner's whole width.
  const { isLargeOnPhone: isCramped } = useLayout();
  const closesInCorner = Boolean(isCramped && title && onDismiss);
  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, fill, style]}
      {...rest}
    >
      {emoji && <Emoji emoji={emoji} size={32} />}
      {icon && !isCramped && <Icon icon={icon} size={22} tone={ink} />}
      <Column grow gap="none">
        {title ? (
          <Words variant="strong" tone={ink} style={closesInCorner && styles.besideCorner}>
            {title}
          </Words>
        ) : null}
        {message ? <Words tone={ink}>{message}</Words> : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Words variant="strong" tone={ink} style={styles.link}>
              {action.label}
            </Words>
          </Touchable>
        )}
      </Column>
      {onDismiss && (
        <RoundButton
          icon={X}
          tone={tone}
          label={t("close")}
          onPress={onDismiss}
          style={closesInCorner ? styles.corner : styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.lg },
  action: { justifyContent: "center", minHeight: sizes.target, marginBottom: -space.sm },
  link: { textDecorationLine: "underline" },
  dismiss: { margin: -space.sm },
  corner: { position: "absolute", top: space.xs, end: space.xs },
  besideCorner: { marginEnd: space.xxxl },
});
