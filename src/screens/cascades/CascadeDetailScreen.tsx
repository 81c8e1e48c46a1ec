export function CascadeDetailScreen() {
  return null;
}
