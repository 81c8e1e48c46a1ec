export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const letters = displayName
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
