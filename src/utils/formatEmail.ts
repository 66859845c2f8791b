/** For display only: a zero-width space lets a long address wrap before its domain, not inside a word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200B@');
}
