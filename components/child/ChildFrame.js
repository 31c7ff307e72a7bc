import { ChildBackdrop } from "./ChildBackdrop";
import { ChildBody } from "./ChildBody";

/** A child's screen with a header of its own. */
export function ChildFrame({ footer, scroll, scrollProps, children, ...backdrop }) {
  return (
    <ChildBackdrop {...backdrop}>
      <ChildBody {...{ footer, scroll, scrollProps }}>{children}</ChildBody>
    </ChildBackdrop>
  );
}
