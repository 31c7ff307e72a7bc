import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useTrophies } from "../../hooks/trophies/useTrophies";
import { useLayout } from "../../hooks/useLayout";
import { Balance, ChildFrame, openPicker, SwitchAvatar, useChildColumn } from "../child";
import { StreakCard, streakSign } from "../trophies";
import { Column, RoundButton, Row, StreakPill, Words } from "../ui";
import { PetWren } from "./PetWren";

const LONG_NAME = 10;
const ROOM_FOR_WREN = 1000;

/** The frame of a child's day: a greeting, their coins and their streak. */
export function DayPage({ name, partOfDay, streak, withWren, children }) {
  const { t } = useTranslation("child");
  const { width, isWide, isRoomy, isNarrow, isLargeText } = useLayout();
  const { isCramped } = useChildColumn();
  const nameSize = isCramped || isLargeText ? "title" : "display";

  const greeting = (
    <Column gap="none" grow={!isLargeText} style={styles.greeting}>
      <Words variant="strong" tone="muted">
        {t(`greeting.${partOfDay}`)}
      </Words>
      <Words variant={name.length > LONG_NAME ? "step" : nameSize} heading={1}>
        {name}
      </Words>
    </Column>
  );
  const avatar = <SwitchAvatar size={isCramped ? 56 : 64} />;
  const flame = <StreakPill size="large" days={streak} emoji={streakSign(streak)} />;
  const siblings = (
    <RoundButton
      size="child"
      tone="veil"
      icon={UsersRound}
      label={t("picker.open")}
      onPress={openPicker}
    />
  );
  const wren = withWren && <PetWren style={[styles.wren, isCramped && styles.onSlimBand]} />;

  function header() {
    if (isLargeText) {
      return (
        <Row justify="space-between">
          {avatar}
          <Balance />
        </Row>
      );
    }
    if (isWide) {
      return (
        <Row>
          {avatar}
          {greeting}
          {width > ROOM_FOR_WREN && wren}
          <Balance />
          {flame}
          {siblings}
        </Row>
      );
    }
    return (
      <Column gap={isCramped ? "none" : "sm"}>
        <Row>
          {avatar}
          {greeting}
          {siblings}
        </Row>
        <Row wrap gap="sm">
          <Balance from="right" />
          {flame}
          {!isNarrow && wren}
        </Row>
      </Column>
    );
  }

  return (
    <ChildFrame inTabs header={header()}>
      {isLargeText && (
        <Row wrap justify="space-between">
          {greeting}
          {flame}
        </Row>
      )}
      {children}
      {isRoomy && <WeekSoFar />}
    </ChildFrame>
  );
}

function WeekSoFar() {
  const { streak, week } = useTrophies();
  return <StreakCard {...streak} week={week} />;
}

const styles = StyleSheet.create({
  // It stands on the band's lower edge, and takes up no height.
  wren: {
    alignSelf: "flex-end",
    marginStart: "auto",
    marginTop: -space.xxl,
    marginBottom: -space.lg,
  },
  greeting: { maxWidth: "100%" },
  onSlimBand: { marginBottom: -space.sm },
});
