import { differenceInHours } from 'date-fns';

import { getIncidentRange } from './incidentRange';

const startedAt = '2026-03-09T03:00:00.000Z';

test('runs from an hour before the onset until now for an open incident', () => {
  expect(getIncidentRange({ startedAt }, Date.parse('2026-03-09T03:14:00Z'))).toEqual({
    from: '2026-03-09T02:00:00.000Z',
  });
});

test('ends shortly after the resolution', () => {
  const range = getIncidentRange({ startedAt, resolvedAt: '2026-03-09T03:20:00Z' }, Date.parse('2026-04-01T00:00:00Z'));

  expect(range.to).toBe('2026-03-09T03:50:00.000Z');
});

test('stays within 90 days for an incident that has been open for a year', () => {
  const { from, to = '' } = getIncidentRange({ startedAt }, Date.parse('2027-03-09T03:00:00Z'));

  expect(differenceInHours(to, from)).toBeLessThanOrEqual(90 * 24);
});
