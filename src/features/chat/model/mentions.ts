import { getFirstName } from '../../../utils/getFirstName';
import { foldText } from '../../../utils/textSearch';
import type { ConversationMember } from '../types';

export const TEAM_HANDLE = 'team';

type NamedMember = Pick<ConversationMember, 'userId' | 'displayName'>;

export interface MentionRange {
  start: number;
  end: number;
  /** Absent for `@team`. */
  userId?: string;
}

/** Text after which "@" starts no mention: a word, as in an e-mail address, or a URL. */
const ADDRESS_PREFIX = /([\p{L}\p{M}\p{N}_]|:\/\/\S*)$/u;
/** Text that makes a name part of a longer one, as in "@teammate" or "@team-db". */
const NAME_CONTINUATION = /^-?[\p{L}\p{M}\p{N}_]/u;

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

/** Finds `@team` and the members' full names and handles. A name that several members have mentions them all. */
export function findMentions(text: string, members: NamedMember[]): MentionRange[] {
  if (!text.includes('@')) return [];
  const foldedText = foldText(text);
  const candidates = [
    ...members.flatMap((member) => {
      const names = new Set([member.displayName, getHandle(member, members)]);
      return [...names].map((name) => ({ userId: member.userId, name: foldText(name) }));
    }),
    { userId: undefined, name: TEAM_HANDLE },
  ].sort((first, second) => second.name.length - first.name.length);

  return [...foldedText.matchAll(/@/g)].flatMap(({ index: start }) => {
    const remainder = foldedText.slice(start + 1);
    const match = candidates.find(
      ({ name }) => remainder.startsWith(name) && !NAME_CONTINUATION.test(remainder.slice(name.length)),
    );
    if (!match || ADDRESS_PREFIX.test(text.slice(0, start))) return [];
    const end = start + 1 + match.name.length;
    return candidates.filter(({ name }) => name === match.name).map(({ userId }) => ({ start, end, userId }));
  });
}

/** Returns the unfinished mention that ends at `cursorIndex`. */
export function findMentionQuery(text: string, cursorIndex: number): { start: number; query: string } | undefined {
  const match = /@[\p{L}\p{M}\p{N}'’-]*$/u.exec(text.slice(0, cursorIndex));
  if (!match || ADDRESS_PREFIX.test(text.slice(0, match.index))) return undefined;
  return { start: match.index, query: match[0].slice(1) };
}

export function matchesMentionQuery(name: string, query: string): boolean {
  return foldText(name)
    .split(' ')
    .some((word) => word.startsWith(foldText(query)));
}
