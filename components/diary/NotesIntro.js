import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { useHasDraft } from "../../hooks/diary/useDraft";
import { RecoveryBanner } from "../keys";
import { Icon, ListGroup, ListRow, Row, Words } from "../ui";

export function NotesIntro({ onWrite }) {
  const { t } = useTranslation("diary");
  const hasDraft = useHasDraft(null);
  return (
    <>
      <Row gap="sm">
        <Icon icon={LockKeyhole} size={16} tone="muted" />
        <Words variant="note" tone="muted">
          {t("notes.private")}
        </Words>
      </Row>
      <RecoveryBanner />
      {hasDraft && (
        <ListGroup>
          <ListRow
            icon={Pencil}
            title={t("draft.resume")}
            subtitle={t("notes.draft")}
            onPress={onWrite}
          />
        </ListGroup>
      )}
    </>
  );
}
