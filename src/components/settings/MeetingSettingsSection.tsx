export function MeetingSettingsSection() {
  return null;
}
