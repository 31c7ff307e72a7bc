import { reusedStyle, space } from "../../design";

// Not inline: in a browser, an inline `padding` would override a caller's `paddingTop`.
export const cardSpacing = reusedStyle((padding, gap) => ({
  padding: space[padding],
  gap: space[gap],
}));
