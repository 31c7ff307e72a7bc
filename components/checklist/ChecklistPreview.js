import { useState } from "react";
import { View } from "react-native";

import { ChildTheme, themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Column, Emoji, Row, Words } from "../ui";
import { ProgressPath } from "./ProgressPath";
import { StepCard } from "./StepCard";
import { StepDuration } from "./StepDuration";

/** A draft routine as the child will see it. Its steps can be tried, and nothing is saved. */
export function ChecklistPreview({ routine, color }) {
  return (
    <ChildTheme color={color}>
      <Rehearsal {...routine} />
    </ChildTheme>
  );
}

function Rehearsal({ title, icon, coinValue, steps }) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const [ticked, setTicked] = useState({});
  const left = steps.filter((step) => !ticked[step.id]);

  return (
    <View style={styles.screen}>
      <View style={styles.band}>
        <Row gap="sm" justify="center">
          {icon ? <Emoji emoji={icon} size={32} /> : null}
          <Words variant="step">{title}</Words>
        </Row>
        <Row>
          <ProgressPath
            done={steps.length - left.length}
            total={Math.max(1, steps.length)}
            coinValue={coinValue || 0}
          />
        </Row>
      </View>
      <Column gap="sm" style={styles.steps}>
        {steps.map((step, index) => (
          <StepCard
            key={step.id}
            step={step}
            turn={index}
            shape={isLargeText || isNarrow ? "stacked" : "snug"}
            isDone={!left.includes(step)}
            isNext={step === left[0]}
            timer={step.seconds > 0 && <StepDuration step={step} isDone={ticked[step.id]} />}
            onPress={({ id }) => setTicked({ ...ticked, [id]: !ticked[id] })}
          />
        ))}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    overflow: "hidden",
    borderRadius: radius.child,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  band: {
    paddingVertical: space.lg,
    paddingHorizontal: space.xxl,
    borderBottomLeftRadius: radius.child,
    borderBottomRightRadius: radius.child,
    backgroundColor: colors.accentSoft,
  },
  steps: { padding: space.sm, paddingTop: space.md },
}));
