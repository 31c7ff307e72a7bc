// Light and shade on cardboard, which are the same in either theme.
export const cardboard = {
  paper: "#FFFFFF",
  light: "#FFFFFF99",
  shade: "#2B262266",
  shadow: "#2B26221F",
  cast: "#17151352",
};
