import { useLayout } from "../useLayout";

// The window that the rail and the title need to share their line with each, before any child's chip.
const WIDTH_FOR = { tabs: 680, tools: 1000 };
const CHIP_WIDTH = 50;

/** Which of Stats' controls fit on the title's line. */
export function useHeaderRoom(childCount) {
  const { width, fontScale, isRoomy, isLandscape } = useLayout();
  const room = width / fontScale - CHIP_WIDTH * childCount;
  const fitsTools = room >= WIDTH_FOR.tools;
  // A phone on its side has no height to spare for a row of tabs.
  const isSideways = isLandscape && !isRoomy;
  return { fitsTools, fitsTabs: fitsTools || (isSideways && room >= WIDTH_FOR.tabs) };
}
