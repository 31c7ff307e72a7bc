import { useRef } from "react";

import { rewardSchema } from "../../domain/schemas/shop";
import { priceOfDays } from "../../domain/shop";
import { suggestEmoji } from "../../utils/emoji";
import { useCommand } from "../useCommand";
import { useEditor } from "../useEditor";
import { useEarnings } from "./useEarnings";

const GIFT = "🎁";
const FIRST_PRICE_DAYS = 2;

export function useRewardEditor(reward) {
  const send = useCommand();
  const { earnings } = useEarnings();
  const editor = useEditor({
    command: "reward.save",
    schema: rewardSchema,
    record: reward,
    blank: { title: "", emoji: GIFT, price: priceOfDays(FIRST_PRICE_DAYS, earnings), active: true },
  });
  const isPictureChosen = useRef(!editor.isNew);

  function fill(values) {
    for (const [name, value] of Object.entries(values)) {
      editor.form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function leaveAndSend(type, input) {
    editor.exit.leave();
    send(type, { id: editor.id, ...input });
  }

  return {
    ...editor,
    remove: () => leaveAndSend("reward.delete"),
    switchOff: () => leaveAndSend("reward.save", { active: false }),

    takeIdea(idea) {
      isPictureChosen.current = true;
      fill(idea);
    },

    keepPicture() {
      isPictureChosen.current = true;
    },

    suggestPicture(title) {
      if (!isPictureChosen.current) fill({ emoji: suggestEmoji(title) ?? GIFT });
    },
  };
}
