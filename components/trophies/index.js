export { StreakCard } from "./StreakCard";
export { streakSign } from "./streakSign";
export { TrophyCeremony } from "./TrophyCeremony";
export { TrophyShelf } from "./TrophyShelf";
