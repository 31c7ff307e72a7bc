import { sizes } from "../../design";

// The lip is a hard shadow, so a press moves one view and lays nothing out again.
export function lip(color) {
  return { boxShadow: `0 ${sizes.lip}px 0 ${color}` };
}

export const pressedDown = {
  boxShadow: "0 0 0 transparent",
  transform: [{ translateY: sizes.lip }],
};
