import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { space } from "../../design";
import { Wren } from "../art";
import { Column } from "./Stack";
import { Words } from "./Words";

export function Loading({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={styles.loading}>
      <Wren pose="carrying" size={88} />
      <ActivityIndicator aria-label={message ?? t("loading")} color={colors.accent} />
      {message ? (
        <Words aria-hidden tone="muted" center>
          {message}
        </Words>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xxl } });
