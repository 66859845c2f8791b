import fc from 'fast-check';

import { buildIncident } from '../../../test/buildIncident';
import { createStableRows, mergeStableRows } from './stableRows';

const disaster = buildIncident({ severity: 5 });
const high = buildIncident({ severity: 4 });
const average = buildIncident({ severity: 3 });
const warning = buildIncident({ severity: 2 });

test('holds an incident that sorts above the last row', () => {
  const merged = mergeStableRows(createStableRows([high]), [disaster, high], false);

  expect(merged).toMatchObject({ rows: [high], heldCount: 1 });
});

test('marks only the rows that an update inserts', () => {
  expect(createStableRows([disaster, high], [high, average]).insertedIds).toEqual(new Set([disaster.id]));
});

test('appends the next page', () => {
  const merged = mergeStableRows(createStableRows([high]), [high, average], false);

  expect(merged).toMatchObject({ rows: [high, average], heldCount: 0 });
});

test('appends the next page after the severity of the last row was lowered', () => {
  const loweredRows = mergeStableRows(createStableRows([high]), [{ ...high, severity: 0 }], true);

  expect(mergeStableRows(loweredRows, [average, warning], true).heldCount).toBe(0);
});

test('marks a row as outdated when its incident left the loaded range', () => {
  const merged = mergeStableRows(createStableRows([high, average]), [average, warning], true);

  expect([...merged.outdatedIds]).toEqual([high.id]);
});

test('does not mark a row that new incidents pushed past the loaded pages', () => {
  const merged = mergeStableRows(createStableRows([high, average]), [disaster, high], true);

  expect(merged.outdatedIds.size).toBe(0);
});

test('no merge changes the index of an existing row', () => {
  const incidents = fc
    .uniqueArray(fc.record({ id: fc.nat(20).map(String), severity: fc.nat(5) }), { selector: ({ id }) => id })
    .map((items) => items.map((item) => buildIncident(item)));

  fc.assert(
    fc.property(incidents, incidents, fc.boolean(), (previous, latest, hasNextPage) => {
      const { rows } = mergeStableRows(createStableRows(previous), latest, hasNextPage);

      expect(rows.slice(0, previous.length).map(({ id }) => id)).toEqual(previous.map(({ id }) => id));
    }),
    { seed: 1 },
  );
});
