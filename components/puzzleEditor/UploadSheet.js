import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { usePhotoStatus } from "../../hooks/puzzles/usePhotos";
import { useRecord } from "../../hooks/useRecords";
import { PhotoTile } from "../photo";
import { Button, Row, Sheet, Words } from "../ui";
import { PhotoStatus } from "./PhotoStatus";

/** Follows a saved puzzle's photo to the server, and closes by itself when it is there. */
export function UploadSheet({ id, uri, onClose }) {
  const { t } = useTranslation("puzzles");
  const puzzle = useRecord("puzzles", id);
  const isOver = usePhotoStatus({ ...puzzle, id }).state === "sent" || !puzzle;

  useEffect(() => {
    if (isOver) onClose();
  }, [isOver, onClose]);

  if (isOver) return null;
  return (
    <Sheet
      title={t("editor.saved")}
      onClose={onClose}
      footer={<Button large label={t("done")} onPress={onClose} />}
    >
      <Row>
        <PhotoTile uri={uri} size={72} rounding="md" />
        <Words tone="muted" grow>
          {t("editor.noNeedToWait")}
        </Words>
      </Row>
      <PhotoStatus puzzle={puzzle} />
    </Sheet>
  );
}
