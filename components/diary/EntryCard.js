import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { MOODS, PROMPTS } from "../../constants/diary";
import { useHasDraft } from "../../hooks/diary/useDraft";
import { useToday } from "../../hooks/useClock";
import { useLayout } from "../../hooks/useLayout";
import { openEntry } from "../../services/keys";
import { formatRelativeDay } from "../../utils/format";
import { Card, ChunkyCard, Column, EmojiTile, Pill, Row, Words } from "../ui";

const PREVIEW_LINES = 4;
const STATE_PICTURES = { locked: "🔒", damaged: "🩹" };

/** With an `entryPath`, a preview that leads to the entry; without, the whole of it. */
export const EntryCard = memo(function EntryCard({ entry, keys, entryPath }) {
  const { t } = useTranslation("diary");
  const today = useToday();
  const { isLargeOnPhone } = useLayout();
  const hasDraft = useHasDraft(entry.childId, entry.id);
  const { state, content } = useMemo(() => openEntry(entry, keys), [entry, keys]);
  const isDiary = entry.childId !== null;
  const Frame = isDiary ? ChunkyCard : Card;
  const mood = MOODS[content?.mood];
  const picture = STATE_PICTURES[state] ?? mood ?? (isDiary && "✏️");
  // Beside the picture, large text on a phone would get a word or two to a line.
  const isStacked = Boolean(picture) && isLargeOnPhone;

  const words = (
    <>
      {!content && <Words tone="muted">{t(`entry.${state}`)}</Words>}
      {content?.text && PROMPTS.includes(content.prompt) ? (
        <Words variant="label" tone="accent">
          {t(`prompts.${content.prompt}`)}
        </Words>
      ) : null}
      {content && (
        <Words variant={isDiary ? "lead" : "body"} numberOfLines={entryPath && PREVIEW_LINES}>
          {content.text || (mood && t(`moods.${content.mood}`))}
        </Words>
      )}
    </>
  );

  return (
    <Frame onPress={entryPath && (() => router.push(`${entryPath}/${entry.id}`))}>
      <Row align={content?.text && !isStacked ? "flex-start" : "center"}>
        {picture && (
          <EmojiTile
            round
            emoji={picture}
            label={mood && t(`moods.${content.mood}`)}
            size={isDiary ? 56 : 44}
            tone={content ? "soft" : "neutral"}
          />
        )}
        <Column grow gap="xs">
          <Row wrap gap="xs" justify="space-between">
            <Words variant={isDiary ? "childLabel" : "strong"}>
              {formatRelativeDay(entry.date, today)}
            </Words>
            {hasDraft && <Pill tone="coin" icon={Pencil} label={t("draft.badge")} />}
          </Row>
          {!isStacked && words}
        </Column>
      </Row>
      {isStacked && <Column gap="xs">{words}</Column>}
    </Frame>
  );
});
