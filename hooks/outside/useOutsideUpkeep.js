export function useOutsideUpkeep() {}
