import { shallow } from "zustand/shallow";

/** For `memo`. An approval changes a child's balance, which none of their other cards shows. */
export function looksTheSame(before, after) {
  return shallow(shown(before), shown(after));
}

function shown({ child: { name, avatar, color }, ...props }) {
  return { ...props, name, avatar, color };
}
