export function GoalDetailScreen() {
  return null;
}
