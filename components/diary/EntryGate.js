import { useMemo } from "react";

import { useKeys } from "../../hooks/diary/useKeys";
import { useCommand } from "../../hooks/useCommand";
import { useRecord } from "../../hooks/useRecords";
import { openEntry } from "../../services/keys";
import { goBack } from "../../services/navigation";
import { NotFound } from "../shell";
import { DeleteEntry } from "./DeleteEntry";
import { EntryCard } from "./EntryCard";
import { KeyNotice } from "./KeyNotice";

/**
 * Hands an entry of this author's, or "new", to `Editor` once it is open and can be sealed again.
 * Until then it says why not, inside `Frame`.
 */
export function EntryGate({ entryId, childId, title, listPath, Frame, Editor }) {
  const send = useCommand();
  const { status, keys } = useKeys();
  const entry = useRecord("entries", entryId);
  const opened = useMemo(() => entry && openEntry(entry, keys), [entry, keys]);

  if (entryId !== "new" && entry?.childId !== childId) return <NotFound />;
  if (status === "ready" && (!entry || opened.content)) {
    return <Editor key={entryId} {...{ childId, entry, listPath }} content={opened?.content} />;
  }

  const isDiary = childId !== null;
  const isDamaged = opened?.state === "damaged";
  const isLeftBehind = opened?.state === "locked" && status === "ready";

  function remove() {
    goBack(listPath);
    send("entry.delete", { id: entryId });
  }

  return (
    <Frame title={title} onBack={() => goBack(listPath)}>
      {entry && status !== "loading" && <EntryCard entry={entry} keys={keys} />}
      {!isDamaged && <KeyNotice isDiary={isDiary} />}
      {(isDamaged || isLeftBehind) && <DeleteEntry onDelete={remove} />}
    </Frame>
  );
}
