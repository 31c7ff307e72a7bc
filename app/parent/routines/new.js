import { RoutineEditor } from "../../../components/dragging";
import { TemplateGallery } from "../../../components/routines";
import { useRoutineDraft } from "../../../hooks/routines/useRoutineDraft";

export default function NewRoutineScreen() {
  const { draft, choose } = useRoutineDraft();
  return draft ? <RoutineEditor draft={draft} /> : <TemplateGallery onChoose={choose} />;
}
