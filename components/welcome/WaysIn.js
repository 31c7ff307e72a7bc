import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { Button, Grid } from "../ui";

export function WaysIn() {
  const { t } = useTranslation("account");
  const quiet = { variant: "quiet", style: styles.half };
  return (
    <>
      <Button large label={t("welcome.create")} onPress={() => router.push("/register")} />
      <Grid minWidth={136} maxColumns={2} gap="sm">
        <Button {...quiet} label={t("signIn.action")} onPress={() => router.push("/sign-in")} />
        <Button {...quiet} label={t("join.link")} onPress={() => router.push("/join")} />
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, paddingHorizontal: space.sm } });
