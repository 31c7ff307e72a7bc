import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PROMPTS } from "../../constants/diary";
import { typography } from "../../design";
import { LIMITS } from "../../domain/limits";
import { useDiary } from "../../hooks/diary/useDiary";
import { useEntryEditor } from "../../hooks/diary/useEntryEditor";
import { useToday } from "../../hooks/useClock";
import { formatRelativeDay } from "../../utils/format";
import { Wren } from "../art";
import { ChildPage } from "../child";
import { Field, TextField } from "../fields";
import { ChunkyButton, ChunkyCard, Column, Grid, RoundButton, Row, Words } from "../ui";
import { EntryActions } from "./EntryActions";
import { MoodPicker } from "./MoodPicker";

export function DiaryEditor({ content, ...which }) {
  const { t } = useTranslation("diary");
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
      <Grid minWidth={340} maxColumns={2} gap="lg">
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
  return (
    <Row>
      <Wren pose="thinking" size={56} />
      <Words variant="childLabel" grow aria-live="polite">
        {t([`prompts.${value}`, "diary.anything"])}
      </Words>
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
      inputStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { ...typography.lead, minHeight: 200 } });
