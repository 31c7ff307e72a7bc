import { ChildEditor } from "../../../components/children";

export default function NewChildScreen() {
  return <ChildEditor />;
}
