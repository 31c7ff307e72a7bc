import { useChild } from "../useChild";
import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";
import { useListed } from "../useRecords";
import { usePhotoAlbum } from "./usePhotos";
import { useStanding } from "./usePlayers";

/** Each of the family's puzzles as this child has it. */
export function useChildPuzzles() {
  const child = useChild();
  const { isLoaded, held } = usePhotoAlbum();
  const standing = useStanding();
  const send = useCommand();
  const play = useFeedback();

  const puzzles = useListed("puzzles").map((puzzle) => ({
    ...puzzle,
    ...standing(puzzle, child),
    uri: held[puzzle.id]?.uri,
    coinsLeft: child.coinBalance - puzzle.price,
  }));

  async function unlock({ id, price }) {
    if (await send("puzzle.unlock", { puzzleId: id, childId: child.id, price })) play("coins");
  }

  return { child, isLoaded, puzzles, unlock };
}
