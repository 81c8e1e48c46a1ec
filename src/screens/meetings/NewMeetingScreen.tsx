export function NewMeetingScreen() {
  return null;
}
