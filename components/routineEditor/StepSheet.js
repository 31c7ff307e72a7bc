import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FieldFrame } from "../fields";
import { Button, Row, Sheet } from "../ui";
import { TimerField } from "./TimerField";

export function StepSheet({ steps, index, actions }) {
  const { t } = useTranslation("routines");
  const { id, label, seconds } = steps[index];
  const number = index + 1;
  const moveTo = (place) => ({ disabled: !steps[place], onPress: () => actions.move(id, place) });

  return (
    <Sheet title={label.trim() || t("steps.label", { number })} onClose={actions.close}>
      <FieldFrame label={t("steps.place", { number, count: steps.length })}>
        <Row wrap gap="sm">
          <Button
            grow
            repeatable
            variant="soft"
            icon={ArrowUp}
            label={t("steps.up")}
            {...moveTo(index - 1)}
          />
          <Button
            grow
            repeatable
            variant="soft"
            icon={ArrowDown}
            label={t("steps.down")}
            {...moveTo(index + 1)}
          />
        </Row>
      </FieldFrame>
      <TimerField
        value={seconds ?? null}
        onChange={(value) => actions.change(id, { seconds: value })}
      />
      <Row wrap gap="sm">
        <Button
          grow
          variant="dangerSoft"
          icon={Trash}
          label={t("steps.remove")}
          onPress={() => actions.remove(id)}
        />
        <Button label={t("done")} onPress={actions.close} style={styles.done} />
      </Row>
    </Sheet>
  );
}

// Done takes the spare width when the two share a line.
const styles = StyleSheet.create({ done: { flexGrow: 100 } });
