import { useWindowDimensions } from "react-native";

import { breakpoints, textScale } from "../design";

export function useLayout() {
  const { width, height, fontScale: systemScale } = useWindowDimensions();
  const fontScale = systemScale * textScale;
  const isWide = width >= breakpoints.wide;
  const isShort = height < breakpoints.short;
  const isLargeText = fontScale >= breakpoints.largeText;
  return {
    width,
    height,
    fontScale,
    isNarrow: width < breakpoints.narrow,
    isWide,
    isLandscape: width > height,
    isShort,
    // A tablet, as against a phone on its side.
    isRoomy: isWide && !isShort,
    isLargeText,
    isLargeOnPhone: isLargeText && !isWide,
  };
}
