export function useKeyUpkeep() {}
