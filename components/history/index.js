export { ChildChips } from "./ChildChips";
export { CoinStory } from "./CoinStory";
export { DaySheet } from "./DaySheet";
export { HistoryFeed } from "./HistoryFeed";
export { LockedNotice, unlockHistory } from "./LockedNotice";
