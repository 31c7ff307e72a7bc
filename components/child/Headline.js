import { useLayout } from "../../hooks/useLayout";
import { Words } from "../ui";

const LONGEST_HERO = 24;

/** The title of a celebration, as large as the screen has room for. */
export function Headline({ children }) {
  const { isRoomy, isShort, isNarrow, isLargeText } = useLayout();
  const full = isRoomy && children.length <= LONGEST_HERO ? "hero" : "display";
  return (
    <Words variant={isShort || isNarrow || isLargeText ? "title" : full} heading={1} center>
      {children}
    </Words>
  );
}
