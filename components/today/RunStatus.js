import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { Meter, Pill, Row, Words } from "../ui";

const LOOKS = {
  todo: { tone: "muted" },
  skipped: { tone: "muted", icon: SkipForward },
  sent_back: { tone: "coin", icon: RotateCcw },
  submitted: { tone: "coin", icon: Clock },
  approved: { tone: "good", icon: Check },
};

export function RunStatus({ item: { status, doneCount, stepCount }, label }) {
  if (status !== "in_progress") return <Pill label={label} {...LOOKS[status]} />;
  return (
    <Row gap="sm">
      <Meter value={doneCount} max={stepCount} style={styles.meter} />
      <Words variant="label" tone="muted">
        {label}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({ meter: { width: space.giant } });
