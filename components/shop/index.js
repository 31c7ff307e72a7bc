export function SavingGoal() {
  return null;
}
