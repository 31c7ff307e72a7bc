export { StreakCard } from "./StreakCard";
export { TrophyCeremony } from "./TrophyCeremony";
export { TrophyShelf } from "./TrophyShelf";
