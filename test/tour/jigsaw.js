import { demoPicture } from "../../dev/demo/pictures/index.js";
import { button } from "../browser/actions.js";
import { addUnlockedPuzzle, choosePhoto, loosePieces } from "../browser/jigsaw.js";
import { createServerFamily } from "../serverFamily.js";

const tab = ({ ava }) => `/child/${ava.id}/puzzles`;
const play = (which) => (demo) => `/child/${demo.ava.id}/puzzle/${demo.puzzles[which].id}`;
const lockedCard = (page) => button(page, /^Locked puzzle/);

async function withLargestPuzzle(server) {
  const family = await createServerFamily(server);
  const child = await family.addChild({ color: "violet", avatar: "🦄" });
  const title = "The night we all went camping by the lake and saw a real owl";
  return { ...family, puzzle: await addUnlockedPuzzle(family, child, { pieces: 25, title }) };
}

export const stops = [
  { name: "tab", path: tab, reach: (page) => lockedCard(page).waitFor() },
  { name: "unlock", path: tab, reach: (page) => lockedCard(page).click() },
  { name: "locked", path: play("locked"), reach: (page) => button(page, "Unlock").waitFor() },
  { name: "play", path: play("started"), reach: (page) => loosePieces(page).first().waitFor() },
  {
    name: "hint",
    family: withLargestPuzzle,
    path: ({ puzzle }) => puzzle.path,
    reach: (page) => button(page, "Hint").click(),
  },
  {
    name: "finished",
    path: play("finished"),
    reach: (page) => button(page, "Play again").waitFor(),
  },
  { name: "new", path: "/parent/puzzles/new" },
  {
    name: "crop",
    path: "/parent/puzzles/new",
    async reach(page) {
      await choosePhoto(page, demoPicture("camp"));
      await button(page, "Zoom in").click();
    },
  },
  { name: "edit", path: ({ puzzles }) => `/parent/puzzles/${puzzles.started.id}` },
];
