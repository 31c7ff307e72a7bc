export { ChildChips } from "./ChildChips";
export { CoinStory } from "./CoinStory";
export { DaySheet } from "./DaySheet";
export { HistoryDay } from "./HistoryDay";
export { HistoryFeed } from "./HistoryFeed";
export { LockedNotice, unlockHistory } from "./LockedNotice";
