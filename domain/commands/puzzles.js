import { progressIdOf } from "../puzzleProgress.js";
import { Refusal } from "../refusal.js";
import { idOnly, invalidInput } from "../schemas/fields.js";
import { placeSchema, puzzleSchema, unlockSchema } from "../schemas/shop.js";
import { buy } from "./helpers/coins.js";
import { find, findListed, putWithinPlan, saveCommand } from "./helpers/records.js";

export const puzzleCommands = {
  "puzzle.save": saveCommand({
    table: "puzzles",
    fields: puzzleSchema,
    defaults: () => ({ title: "", imagePath: null, unlockedBy: [], archivedAt: null }),
    write: savePuzzle,
  }),
  "puzzle.delete": { schema: idOnly, apply: archivePuzzle },
  "puzzle.unlock": { schema: unlockSchema, apply: unlock },
  "puzzle.place": { schema: placeSchema, apply: placePiece },
};

function savePuzzle(tx, { record, before }, context) {
  if (before?.unlockedBy.length && record.pieces !== before.pieces) {
    throw new Refusal("pieces_fixed");
  }
  return putWithinPlan(tx, "puzzles", { record, before }, context);
}

async function archivePuzzle(tx, { id }, { issuedAt }) {
  const { imagePath, ...puzzle } = await findListed(tx, "puzzles", id);
  await tx.put("puzzles", { ...puzzle, imagePath: null, archivedAt: issuedAt });
  if (imagePath) return { type: "imageRemoved", imagePath };
}

async function unlock(tx, { puzzleId, childId, price: seenPrice }, context) {
  const puzzle = await findListed(tx, "puzzles", puzzleId);
  if (puzzle.unlockedBy.includes(childId)) throw new Refusal("already_unlocked");
  const { title, price } = puzzle;
  const item = { puzzleId, title, emoji: "🧩", price, status: "fulfilled" };
  await buy(tx, { childId, seenPrice, item }, context);
  await tx.put("puzzles", { ...puzzle, unlockedBy: [...puzzle.unlockedBy, childId] });
}

async function placePiece(tx, { puzzleId, childId, piece, ...input }, { issuedAt }) {
  const puzzle = await findListed(tx, "puzzles", puzzleId);
  await find(tx, "children", childId);
  if (piece >= puzzle.pieces) throw invalidInput("piece", `atMost:${puzzle.pieces - 1}`);
  if (!puzzle.unlockedBy.includes(childId)) throw new Refusal("puzzle_locked");

  const id = progressIdOf(childId, puzzleId);
  const blank = { id, childId, puzzleId, round: 0, placedPieces: [], completedAt: null };
  const before = (await tx.get("puzzleProgress", id)) ?? blank;
  const round = input.round ?? before.round;
  if (round < before.round) return;

  const kept = round === before.round ? before.placedPieces : [];
  const placedPieces = [...new Set([...kept, piece])].sort((a, b) => a - b);
  const isWhole = placedPieces.length === puzzle.pieces;
  const completedAt = before.completedAt ?? (isWhole ? issuedAt : null);
  await tx.put("puzzleProgress", { ...before, round, placedPieces, completedAt });
}
