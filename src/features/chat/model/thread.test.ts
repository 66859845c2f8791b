import fc from 'fast-check';

import { buildMessage, PRIYA_ID, TOMAS_ID } from '../../../../test/buildChat';
import { addAcknowledgment, mergeMessages, type Thread } from './thread';

const buildThread = (...sequences: number[]): Thread => ({
  messages: sequences.map((sequence) => buildMessage(sequence)),
});
const listSequences = (thread: Thread) => thread.messages.map(({ sequence }) => sequence);

test('extends a thread at both ends', () => {
  expect(listSequences(mergeMessages(buildThread(3, 4), buildThread(5, 2, 1).messages))).toEqual([1, 2, 3, 4, 5]);
});

test('drops a message that would leave a gap', () => {
  expect(listSequences(mergeMessages(buildThread(3, 4), buildThread(1, 6).messages))).toEqual([3, 4]);
});

test('keeps a deletion when an older copy arrives', () => {
  const thread = { messages: [buildMessage(1, { deleted: true, body: '' })] };

  expect(mergeMessages(thread, [buildMessage(1)]).messages[0]?.body).toBe('');
});

test('counts each acknowledgment once', () => {
  const thread = [PRIYA_ID, TOMAS_ID, PRIYA_ID].reduce(
    (current, userId) => addAcknowledgment(current, 'message-1', userId),
    buildThread(1),
  );

  expect(thread.messages[0]?.acknowledgedBy).toEqual([PRIYA_ID, TOMAS_ID]);
});

test('has no gap or duplicate after events in any order', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 12 }), { size: 'medium' }), (sequences) => {
    const thread = sequences.reduce(
      (current, sequence) => mergeMessages(current, [buildMessage(sequence)]),
      buildThread(),
    );

    expect(listSequences(thread)).toEqual(thread.messages.map((_, index) => index + 1));
  });
  fc.assert(property, { seed: 1 });
});
