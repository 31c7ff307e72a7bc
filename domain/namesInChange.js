const TITLED_TABLES = ["routines", "rewards", "puzzles"];

/** The child and the thing that a command was about, as far as the family still has them. */
export function namesInChange({ input }, tables) {
  const subject = tables.runs.get(input.runId) ?? tables.purchases.get(input.purchaseId) ?? input;
  const child = tables.children.get(subject.childId ?? subject.id);
  const thingId = subject.routineId ?? subject.rewardId ?? subject.puzzleId ?? subject.id;
  const thing = TITLED_TABLES.map((table) => tables[table].get(thingId)).find(Boolean);
  return [subject.name ?? child?.name, subject.title ?? thing?.title].filter(Boolean);
}
