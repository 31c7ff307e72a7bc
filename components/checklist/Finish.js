import House from "lucide-react-native/icons/house";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFinish } from "../../hooks/checklist/useFinish";
import { useLayout } from "../../hooks/useLayout";
import { Coin } from "../art";
import { Confetti } from "../celebrate";
import { Balance, ChildFrame, Headline, PictureRow, Scene, SwitchAvatar, TickMark } from "../child";
import { PinCheck } from "../pin";
import { Button, ChunkyButton, ChunkyCard, Column, DoubleTapGuard, Row, Sheet, Words } from "../ui";
import { ProudWren } from "./ProudWren";

export function Finish({ checklist }) {
  const { t } = useTranslation("checklist");
  const { isRoomy, isShort, isNarrow, isLargeText } = useLayout();
  const finish = useFinish(checklist);
  const { routine } = checklist;
  const isSnug = isShort || isNarrow || isLargeText;
  const pinTitle = t("finish.pinTitle", { title: routine.title });

  return (
    <ChildFrame
      tinted
      header={
        <Row justify="space-between">
          <SwitchAvatar />
          <Balance />
        </Row>
      }
      footer={
        <ChunkyButton large icon={House} label={t("finish.home")} onPress={checklist.leave} />
      }
      overlay={
        <>
          {checklist.isJustFinished && <Confetti key={finish.isWaiting} />}
          <DoubleTapGuard />
        </>
      }
    >
      <Scene picture={<ProudWren pose={finish.isWaiting ? "cheering" : "carrying"} />}>
        <Headline>{finish.title}</Headline>
        {!isSnug && (
          <PictureRow
            round
            items={routine.steps}
            most={6}
            size={isRoomy ? 72 : 52}
            tone="card"
            justify="center"
          />
        )}
        <CoinsCard {...finish} />
        {finish.isWaiting && (
          <Button
            pill
            variant="text"
            icon={Lock}
            label={t("finish.approve")}
            onPress={finish.askPin}
          />
        )}
      </Scene>
      {finish.isAskingPin && (
        <Sheet
          title={isLargeText ? t("finish.shortPinTitle") : pinTitle}
          label={pinTitle}
          onClose={finish.closePin}
        >
          <PinCheck onPass={finish.approve} />
        </Sheet>
      )}
    </ChildFrame>
  );
}

function CoinsCard({ coins, hint, isWaiting }) {
  const { isLargeText, isNarrow } = useLayout();
  const Line = isLargeText ? Column : Row;
  return (
    <ChunkyCard variant="flat" padding={isNarrow ? "md" : "lg"} style={styles.coins}>
      <Line align="center">
        <Coin size={52} />
        <Column gap="none" grow={!isLargeText} style={styles.fitting}>
          <Words variant={isNarrow || isLargeText ? "childLabel" : "step"} center={isLargeText}>
            {coins}
          </Words>
          <Words tone="muted" center={isLargeText}>
            {hint}
          </Words>
        </Column>
        {!isWaiting && <TickMark size={36} />}
      </Line>
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  coins: { alignSelf: "stretch" },
  fitting: { maxWidth: "100%" },
});
