import { useWindowDimensions } from "react-native";

import { breakpoints, textScale } from "../design";

export function useLayout() {
  const { width, height, fontScale: systemScale } = useWindowDimensions();
  const fontScale = systemScale * textScale;
  return {
    width,
    height,
    fontScale,
    isNarrow: width < breakpoints.narrow,
    isWide: width >= breakpoints.wide,
    isLandscape: width > height,
    isShort: height < breakpoints.short,
    isLargeText: fontScale >= breakpoints.largeText,
  };
}
