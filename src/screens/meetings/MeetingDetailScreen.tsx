export function MeetingDetailScreen() {
  return null;
}
