import Footprints from "lucide-react-native/icons/footprints";
import Volume from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";

import { blankChild } from "../../domain/blankChild";
import { childSchema } from "../../domain/schemas/child";
import { useEditor } from "../../hooks/useEditor";
import { useListed } from "../../hooks/useRecords";
import { EditorPage } from "../editor";
import { Field } from "../fields";
import { SecretField } from "../secret";
import { ListGroup, Toggle } from "../ui";
import { ChildFields } from "./ChildFields";
import { DeleteChildButton } from "./DeleteChildButton";

const SWITCHES = { oneStepMode: Footprints, readAloud: Volume };

export function ChildEditor({ child }) {
  const { t } = useTranslation("today");
  const blank = blankChild(useListed("children"));
  const editor = useEditor({ command: "child.save", schema: childSchema, record: child, blank });
  const { control } = editor;

  return (
    <EditorPage editor={editor} title={t(child ? "childEditor.edit" : "childEditor.new")}>
      <ChildFields control={control} />
      <ListGroup>
        {Object.entries(SWITCHES).map(([name, icon]) => (
          <Field
            key={name}
            control={control}
            name={name}
            as={Toggle}
            icon={icon}
            label={t(`childEditor.${name}`)}
            hint={t(`childEditor.${name}Hint`)}
          />
        ))}
      </ListGroup>
      <Field control={control} name="pictureSecret" as={SecretField} />
      {child && <DeleteChildButton child={child} leave={editor.exit.leave} />}
    </EditorPage>
  );
}
