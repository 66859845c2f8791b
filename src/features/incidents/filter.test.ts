import { areFiltersEqual, describeFilter, normalizeFilter } from './filter';
import type { IncidentFilter } from './types';

test('normalizing removes the fields that match anything', () => {
  expect(normalizeFilter({ status: 'any', text: '  ', hosts: [], includeSuppressed: false })).toEqual({});
});

test('normalizing keeps a false acknowledgment and severity 0', () => {
  expect(normalizeFilter({ acknowledged: false, severities: [0] })).toEqual({ acknowledged: false, severities: [0] });
});

test('the order of fields and list items does not affect equality', () => {
  expect(areFiltersEqual({ status: 'problem', severities: [5, 4] }, { severities: [4, 5], status: 'problem' })).toBe(
    true,
  );
});

test.each<[IncidentFilter, string]>([
  [{}, 'All active'],
  [{ severities: [5] }, 'Disaster'],
  [{ severities: [5, 4], hostGroups: ['Databases'] }, 'High and up · Databases'],
  [{ severities: [2, 5] }, '2 severities'],
  [{ status: 'resolved', periodSeconds: 86_400 }, 'Resolved · Last 24 h'],
])('describes %j as %s', (filter, expected) => {
  expect(describeFilter({ status: 'problem', ...filter })).toBe(expected);
});
