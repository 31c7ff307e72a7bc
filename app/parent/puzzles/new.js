import { PuzzleEditor } from "../../../components/puzzleEditor";

export default function NewPuzzleScreen() {
  return <PuzzleEditor />;
}
