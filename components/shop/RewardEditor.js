import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LIMITS } from "../../domain/limits";
import { useRewardEditor } from "../../hooks/shop/useRewardEditor";
import { useLayout } from "../../hooks/useLayout";
import { useAllowance } from "../../hooks/usePlan";
import { goBack } from "../../services/navigation";
import { DeleteButton, EditorPage } from "../editor";
import { EmojiField, Field, TextField } from "../fields";
import { ReadOnlyNotice } from "../premium";
import { Button, ListGroup, Page, Row, Toggle } from "../ui";
import { PriceField } from "./PriceField";
import { RewardIdeas } from "./RewardIdeas";
import { RewardRow } from "./RewardRow";

export function RewardEditor({ reward }) {
  const { t } = useTranslation("shop");
  const editor = useRewardEditor(reward);
  const { isReadOnly } = useAllowance("rewards");
  const { isLargeOnPhone: isStacked } = useLayout();
  const { control } = editor;
  const remove = reward && (
    <DeleteButton
      label={t("editor.delete")}
      title={t("editor.deleteTitle", { title: reward.title })}
      message={t("editor.deleteMessage")}
      onDelete={editor.remove}
    />
  );

  if (isReadOnly(editor.id)) {
    return (
      <Page title={t("editor.view")} onClose={() => goBack("/parent/shop")}>
        <ReadOnlyNotice table="rewards" />
        <ListGroup>
          <RewardRow reward={reward} />
        </ListGroup>
        <Button variant="quiet" label={t("editor.switchOff")} onPress={editor.switchOff} />
        {remove}
      </Page>
    );
  }

  return (
    <EditorPage editor={editor} title={t(editor.isNew ? "editor.new" : "editor.edit")}>
      <Row align="flex-start" style={isStacked && styles.stacked}>
        <Field
          control={control}
          name="emoji"
          as={EmojiField}
          label={t("editor.picture")}
          firstGroup="rewards"
          onChange={editor.keepPicture}
        />
        <Field
          grow={!isStacked}
          control={control}
          name="title"
          as={TextField}
          label={t("editor.name")}
          placeholder={t("editor.example")}
          limit={LIMITS.title}
          onChange={editor.suggestPicture}
        />
      </Row>
      <Field control={control} name="price" as={PriceField} />
      <ListGroup>
        <Field
          control={control}
          name="active"
          as={Toggle}
          label={t("editor.active")}
          hint={t("editor.activeHint")}
        />
      </ListGroup>
      {editor.isNew && <RewardIdeas control={control} onPick={editor.takeIdea} />}
      {remove}
    </EditorPage>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: "column", alignItems: "stretch" } });
