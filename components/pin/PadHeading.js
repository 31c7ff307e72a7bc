import { useLayout } from "../../hooks/useLayout";
import { Words } from "../ui";

/** What stands over a keypad. With large text on a small phone, it gives its room to the keys. */
export function PadHeading({ picture, title }) {
  const { isNarrow, isShort, isLargeText } = useLayout();
  const isTight = isLargeText && (isNarrow || isShort);
  return (
    <>
      {!(isLargeText && isNarrow) && picture}
      <Words variant={isTight ? "step" : "title"} heading={1} center>
        {title}
      </Words>
    </>
  );
}
