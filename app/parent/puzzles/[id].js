import { useLocalSearchParams } from "expo-router";

import { PuzzleEditor } from "../../../components/puzzleEditor";
import { NotFound } from "../../../components/shell";
import { isListed } from "../../../domain/tables";
import { useRecord } from "../../../hooks/useRecords";

export default function EditPuzzleScreen() {
  const puzzle = useRecord("puzzles", useLocalSearchParams().id);
  return isListed(puzzle) ? <PuzzleEditor key={puzzle.id} puzzle={puzzle} /> : <NotFound />;
}
