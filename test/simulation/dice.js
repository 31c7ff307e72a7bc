import { pickOne, seededRandom } from "../../domain/random.js";

export function createDice(seed) {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random() * limit);

  return {
    below,
    chance: (probability) => random() < probability,
    pick: (items) => pickOne(random, [...items]),
    /** From `[weight, choice]` pairs. */
    weighted: (pairs) =>
      pickOne(
        random,
        pairs.flatMap(([weight, choice]) => Array(weight).fill(choice)),
      ),
    uuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => below(16).toString(16)),
  };
}
