export function PulseDetailScreen() {
  return null;
}
