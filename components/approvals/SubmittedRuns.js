import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useHandInWords } from "../../hooks/approvals/useHandInWords";
import { ShowMore } from "../lists";
import { StepStrip } from "../routines";
import { Avatar, Button, CoinPill, Column, Grid, Row, SectionHeading, Words } from "../ui";
import { DecisionCard } from "./DecisionCard";
import { looksTheSame } from "./looksTheSame";

export function SubmittedRuns({ items, actions }) {
  const { t } = useTranslation("approvals");
  if (items.length === 0) return null;
  const approveAll = () => actions.approveAll(items.map(({ run }) => run));
  return (
    <Column>
      <SectionHeading
        title={t("routines")}
        action={
          items.length > 1 && <Button variant="text" label={t("approveAll")} onPress={approveAll} />
        }
      />
      <ShowMore as={Grid} minWidth={320} step={8}>
        {items.map(({ id, run, routine, child }) => (
          <RunCard key={id} {...{ run, routine, child, actions }} />
        ))}
      </ShowMore>
    </Column>
  );
}

const RunCard = memo(function RunCard({ run, routine, child, actions }) {
  const { t } = useTranslation("approvals");
  const { when, effort } = useHandInWords(run);
  return (
    <DecisionCard
      title={routine.title}
      name={child.name}
      subtitle={t("byline", { name: child.name, when })}
      leading={<Avatar child={child} />}
      trailing={<CoinPill signed amount={run.coinValue - run.coinsAwarded} />}
      onApprove={() => actions.approve(run)}
      onReject={() => actions.startRejecting(run)}
    >
      <Row wrap gap="sm" justify="space-between">
        <StepStrip steps={routine.steps} />
        <Words variant="note" tone="muted">
          {effort}
        </Words>
      </Row>
    </DecisionCard>
  );
}, looksTheSame);
