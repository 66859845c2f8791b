export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}
