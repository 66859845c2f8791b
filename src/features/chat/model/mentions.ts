import type { ConversationMember } from '../types';

export const TEAM_HANDLE = 'team';

type NamedMember = Pick<ConversationMember, 'userId' | 'displayName'>;

export interface MentionRange {
  start: number;
  end: number;
  /** Absent for `@team`. */
  userId?: string;
}

const WORD_CHARACTER = /[\p{L}\p{N}_]/u;

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Ignores case and accents, and keeps the index of every character. */
export function foldText(text: string): string {
  return text.replace(/\p{L}/gu, (letter) => letter.normalize('NFD').toLowerCase().slice(0, letter.length));
}

/** Returns the first name, or the full name when the first name is not unique. */
export function getHandle(member: NamedMember, members: NamedMember[]): string {
  const firstName = getFirstName(member.displayName);
  const isAmbiguous =
    foldText(firstName) === TEAM_HANDLE ||
    members.some(
      (other) => other.userId !== member.userId && foldText(getFirstName(other.displayName)) === foldText(firstName),
    );
  return isAmbiguous ? member.displayName : firstName;
}

/** Finds `@team` and the members' full names and handles. The "@" of an e-mail address starts no mention. */
export function findMentions(text: string, members: NamedMember[]): MentionRange[] {
  if (!text.includes('@')) return [];
  const foldedText = foldText(text);
  const candidates = [
    ...members.map(({ userId, displayName }) => ({ userId, name: foldText(displayName) })),
    ...members.map((member) => ({ userId: member.userId, name: foldText(getHandle(member, members)) })),
    { userId: undefined, name: TEAM_HANDLE },
  ].sort((first, second) => second.name.length - first.name.length);

  return [...foldedText.matchAll(/@/g)].flatMap(({ index: start }) => {
    if (WORD_CHARACTER.test(foldedText.charAt(start - 1))) return [];
    const match = candidates.find(
      ({ name }) =>
        foldedText.startsWith(name, start + 1) && !WORD_CHARACTER.test(foldedText.charAt(start + 1 + name.length)),
    );
    return match ? [{ start, end: start + 1 + match.name.length, userId: match.userId }] : [];
  });
}

/** Returns the unfinished mention that ends at `cursorIndex`. */
export function findMentionQuery(text: string, cursorIndex: number): { start: number; query: string } | undefined {
  const query = /(?:^|[^\p{L}\p{N}_])@([\p{L}\p{N}'-]*)$/u.exec(text.slice(0, cursorIndex))?.[1];
  return query === undefined ? undefined : { start: cursorIndex - query.length - 1, query };
}

export function matchesMentionQuery(name: string, query: string): boolean {
  return foldText(name)
    .split(' ')
    .some((word) => word.startsWith(foldText(query)));
}
