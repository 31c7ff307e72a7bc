import { createMemoryFamily } from "./memoryFamily.js";

export const [MON, TUE, WED, THU, FRI, SAT, SUN] = [4, 5, 6, 7, 8, 9, 10].map(
  (day) => `2027-01-${String(day).padStart(2, "0")}`,
);

/** A memory family in which Ava has a daily "Morning" of three steps and five coins. */
export async function avasFamily({ routine, ...fields } = {}) {
  const family = createMemoryFamily(fields);
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava, routine);

  async function completeOn(...days) {
    for (const day of days) {
      family.setClock(day);
      await family.complete(morning, ava);
    }
  }

  const trophies = async () => (await family.list("trophies", ava.id)).map((one) => one.threshold);
  return { family, ava, morning, completeOn, trophies };
}
