import { ChildBackdrop } from "./ChildBackdrop";
import { ChildBody } from "./ChildBody";

/** A child's screen with a header of its own. */
export function ChildFrame({ footer, scroll, children, ...backdrop }) {
  return (
    <ChildBackdrop {...backdrop}>
      <ChildBody footer={footer} scroll={scroll}>
        {children}
      </ChildBody>
    </ChildBackdrop>
  );
}
