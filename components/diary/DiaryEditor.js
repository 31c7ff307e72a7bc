import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { PROMPTS } from "../../constants/diary";
import { typography } from "../../design";
import { LIMITS } from "../../domain/limits";
import { useDiary } from "../../hooks/diary/useDiary";
import { useEntryEditor } from "../../hooks/diary/useEntryEditor";
import { useToday } from "../../hooks/useClock";
import { useLayout } from "../../hooks/useLayout";
import { formatRelativeDay } from "../../utils/format";
import { ChildPage, SayButton } from "../child";
import { Field, TextField } from "../fields";
import { ChunkyButton, ChunkyCard, Column, Grid, LiveWords, RoundButton, Row, Words } from "../ui";
import { EntryActions } from "./EntryActions";
import { MoodPicker } from "./MoodPicker";

const PAGE_SHARE = 0.42;
const PHONE_PAGE_HEIGHT = 240;

export function DiaryEditor({ content, ...which }) {
  const { t } = useTranslation("diary");
  const { isLandscape } = useLayout();
  const today = useToday();
  const { prompt } = useDiary();
  const editor = useEntryEditor({ ...which, content: content ?? { prompt } });
  const field = { control: editor.control, onChange: editor.keepDraft };

  return (
    <ChildPage
      title={formatRelativeDay(editor.date, today)}
      onBack={editor.leave}
      footer={<ChunkyButton icon={Check} label={t("save")} onPress={editor.save} />}
    >
      <Grid minWidth={340} maxColumns={isLandscape ? 2 : 1} gap="lg">
        <Column>
          <ChunkyCard padding="md" gap="xs">
            <Words variant="childLabel" heading={2} center>
              {t("diary.feeling")}
            </Words>
            <Field {...field} name="mood" as={MoodPicker} />
          </ChunkyCard>
        </Column>
        <Column>
          <Field {...field} name="prompt" as={PromptField} />
          <Field {...field} name="text" as={DiaryText} />
          <EntryActions editor={editor} />
        </Column>
      </Grid>
    </ChildPage>
  );
}

// The dice also comes round to no question at all, for a child with something of their own to say.
function PromptField({ value, onChange }) {
  const { t } = useTranslation("diary");
  const { isLargeText } = useLayout();
  const question = t([`prompts.${value}`, "diary.anything"]);
  return (
    <Row gap="sm" wrap={isLargeText}>
      <LiveWords variant="childLabel" grow={!isLargeText}>
        {question}
      </LiveWords>
      <SayButton tone="soft" words={question} />
      <RoundButton
        repeatable
        size="child"
        tone="soft"
        emoji="🎲"
        label={t("diary.anotherPrompt")}
        onPress={() => onChange(PROMPTS[PROMPTS.indexOf(value) + 1] ?? null)}
      />
    </Row>
  );
}

function DiaryText({ error, ...field }) {
  const { t } = useTranslation("diary");
  const { isWide, height } = useLayout();
  return (
    <TextField
      {...field}
      multiline
      hideLabel
      autoComplete="off"
      label={t("diary.text")}
      placeholder={t("diary.placeholder")}
      error={error && (field.value.trim() ? error : t("diary.blank"))}
      limit={LIMITS.entryText}
      inputStyle={[
        typography.lead,
        { minHeight: isWide ? height * PAGE_SHARE : PHONE_PAGE_HEIGHT },
      ]}
    />
  );
}
