import { find, registerCustomProtocol } from 'linkifyjs';

import type { ConversationMember, Message } from '../types';
import { findMentions } from './mentions';

registerCustomProtocol('nocturn');

export interface TextSegment {
  text: string;
  isMention?: boolean;
  href?: string;
}

/** A bare name such as `db.local` or `deploy.sh` is more often a host or a file than a site. */
const LINK_PREFIX = /^(https?:\/\/|nocturn:\/\/|www\.)/i;

/** Splits a body into plain text, links, and the mentions that the message really carries. */
export function splitText(
  { body, mentions, teamCall }: Pick<Message, 'body' | 'mentions' | 'teamCall'>,
  members: ConversationMember[],
): TextSegment[] {
  const links = find(body, 'url', { defaultProtocol: 'https' })
    .filter(({ value }) => LINK_PREFIX.test(value))
    .map(({ start, end, href }) => ({ start, end, href }));
  const mentionRanges = findMentions(body, members)
    .filter(({ userId }) => (userId ? mentions.includes(userId) : teamCall))
    .map(({ start, end }) => ({ start, end, isMention: true }));

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, ...style } of [...links, ...mentionRanges].sort((a, b) => a.start - b.start)) {
    if (start < index) continue;
    segments.push({ text: body.slice(index, start) }, { text: body.slice(start, end), ...style });
    index = end;
  }
  return [...segments, { text: body.slice(index) }].filter(({ text }) => text !== '');
}
