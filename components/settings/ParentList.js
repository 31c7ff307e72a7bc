import Crown from "lucide-react-native/icons/crown";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useParentRemoval } from "../../hooks/settings/useParents";
import { RequestFailure } from "../account";
import { Button, ConfirmSheet, ListGroup, ListRow, Pill } from "../ui";

export function ParentList({ parents }) {
  return (
    <ListGroup>
      {parents.map((parent) => (
        <ParentRow key={parent.uid} {...parent} />
      ))}
    </ListGroup>
  );
}

// A removal takes the row away, and its sheet with it.
function ParentRow({ uid, email, isMe, isOwner, isRemovable }) {
  const { t } = useTranslation("settings");
  const removal = useParentRemoval(uid);
  const [isAsking, setAsking] = useState(false);
  const name = email ?? t("parents.noEmail");

  function close() {
    removal.reset();
    setAsking(false);
  }

  return (
    <>
      <ListRow
        icon={isOwner ? Crown : UserRound}
        title={wrappable(name)}
        subtitle={t(isOwner ? "parents.owner" : "parents.coParent")}
        trailing={isMe && <Pill tone="good" label={t("parents.me")} />}
        action={
          isRemovable && (
            <Button
              variant="quiet"
              label={t("remove")}
              aria-label={t("parents.removeNamed", { name })}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t("parents.removeTitle")}
        message={t("parents.removeMessage", { name })}
        confirmLabel={t("remove")}
        busy={removal.isPending}
        onConfirm={() => removal.mutate()}
        onClose={close}
      >
        <RequestFailure error={removal.error} />
      </ConfirmSheet>
    </>
  );
}

// An address too long for its line then breaks at the "@", not at whichever letter is last.
function wrappable(email) {
  return email.replace("@", "\u200B@");
}
