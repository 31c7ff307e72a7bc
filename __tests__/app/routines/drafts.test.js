import { expect, test } from "@jest/globals";

import { EMOJI_CATALOGUE } from "../../../constants/emojiCatalogue";
import { ROUTINE_TEMPLATES } from "../../../constants/routineTemplates";
import { PLAIN_ICON } from "../../../domain/routines";
import { routineSchema } from "../../../domain/schemas/routine";
import { formatSchedule, iconAfterTyping, routineFromTemplate } from "../../../utils/routines";

test.each(Object.keys(ROUTINE_TEMPLATES))(
  "the %s template saves as it is, with words and pictures",
  (name) => {
    const { title, icon, steps } = routineSchema
      .omit({ childIds: true })
      .parse(routineFromTemplate(name));
    for (const part of [{ label: title, icon }, ...steps]) {
      expect(part.label).not.toMatch(/^templates\./);
      expect(EMOJI_CATALOGUE.map(({ emoji }) => emoji)).toContain(part.icon);
      expect(part.icon).not.toBe(PLAIN_ICON);
    }
  },
);

test("an icon follows the words until somebody picks one", () => {
  expect(iconAfterTyping(PLAIN_ICON, "", "Brush")).toBe("🪥");
  expect(iconAfterTyping("🪥", "Brush", "Brush my hair")).toBe("🪮");
  expect(iconAfterTyping("🦄", "Brush", "Brush my hair")).toBe("🦄");
});

test.each([
  [[5, 4, 3, 2, 1], 1, "Weekdays"],
  [[6], 1, "Saturday"],
  [[0, 1], 1, "Mon, Sun"],
  [[0, 1], 0, "Sun, Mon"],
])("days %j, in a week that starts on %i, read as %s", (days, weekStartsOn, words) => {
  expect(formatSchedule({ days, startTime: "07:00" }, weekStartsOn).split(" · ")[0]).toBe(words);
});
