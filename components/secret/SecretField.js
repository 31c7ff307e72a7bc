import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { emojiName } from "../../utils/emoji";
import { EmojiTile, ListGroup, ListRow, Row, Sheet, Toggle, Words } from "../ui";
import { PicturePad } from "./PicturePad";

export function SecretField({ value, onChange }) {
  const { t } = useTranslation("diary");
  const [isChoosing, setChoosing] = useState(false);

  function choose(pictures) {
    setChoosing(false);
    onChange(pictures);
  }

  return (
    <>
      <ListGroup>
        <Toggle
          icon={KeyRound}
          label={t("secret.label")}
          hint={t("secret.hint")}
          value={Boolean(value)}
          onChange={(isOn) => (isOn ? setChoosing(true) : onChange(null))}
        />
        {value && (
          <ListRow
            chevron
            title={t("secret.change")}
            onPress={() => setChoosing(true)}
            trailing={
              <Row gap="xs">
                {value.map((picture, index) => (
                  <EmojiTile key={index} emoji={picture} label={emojiName(picture)} />
                ))}
              </Row>
            }
          />
        )}
      </ListGroup>
      <Sheet visible={isChoosing} title={t("secret.label")} onClose={() => setChoosing(false)}>
        <PicturePad
          onEnter={choose}
          header={
            <Words tone="muted" center>
              {t("secret.choose")}
            </Words>
          }
        />
      </Sheet>
    </>
  );
}
