import { buildMessage, PRIYA_ID, TOMAS_ID } from '../../../../test/buildChat';
import { buildThreadRows, findFirstUnread } from './threadRows';

test('starts a day at its first message', () => {
  const messages = ['2026-01-04T12:00', '2026-01-05T12:00', '2026-01-05T13:00'].map((sentAt, index) =>
    buildMessage(index + 1, { sentAt }),
  );

  expect(buildThreadRows(messages, []).map((row) => row.startsDay)).toEqual([false, true, true]);
});

test('groups consecutive messages of one sender', () => {
  const messages = [buildMessage(1), buildMessage(2), buildMessage(3, { senderId: TOMAS_ID })];

  expect(buildThreadRows(messages, []).map((row) => row.startsGroup)).toEqual([true, false, true]);
});

test('shows a stored message once while it is still in the outbox', () => {
  const rows = buildThreadRows([buildMessage(1)], [{ ...buildMessage(1), outgoing: {} }]);

  expect(rows.map((row) => row.message.outgoing)).toEqual([undefined]);
});

test('takes the first unread message from another member', () => {
  const messages = [buildMessage(1), buildMessage(2, { senderId: TOMAS_ID }), buildMessage(3, { senderId: PRIYA_ID })];

  expect(findFirstUnread(messages, 1, TOMAS_ID)?.sequence).toBe(3);
});

test('finds no first unread message while it is on an older page', () => {
  expect(findFirstUnread([buildMessage(60)], 10, TOMAS_ID)).toBeUndefined();
});
