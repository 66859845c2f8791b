import type { Schemas } from '../src/api';

export const SERVER_ID = '0b0e7a52-5d0c-4c53-9d0a-3f6f0c1a7e11';

export function buildServer(overrides: Partial<Schemas['Source']> = {}): Schemas['Source'] {
  return {
    id: SERVER_ID,
    kind: 'monitor',
    name: 'Zabbix Frankfurt',
    linkStatus: 'ok',
    lastPollAt: null,
    lastEventAt: null,
    ...overrides,
  };
}

export function buildHost(overrides: Partial<Schemas['Host']> = {}): Schemas['Host'] {
  return {
    id: '101',
    name: 'db-01',
    address: '10.0.0.1',
    groups: ['Databases'],
    availability: 'available',
    isMonitored: true,
    isInMaintenance: false,
    problemCount: 0,
    highestSeverity: null,
    ...overrides,
  };
}

export function buildTrigger(overrides: Partial<Schemas['Trigger']> = {}): Schemas['Trigger'] {
  return {
    id: '201',
    name: 'Disk is full',
    severity: 4,
    state: 'problem',
    changedAt: null,
    expression: 'last(/db-01/disk)>90',
    hostId: '101',
    hostName: 'db-01',
    metricItemId: '301',
    ...overrides,
  };
}

export function buildItem(overrides: Partial<Schemas['Item']> = {}): Schemas['Item'] {
  return {
    id: '301',
    hostId: '101',
    hostName: 'db-01',
    name: 'Space utilization',
    key: 'disk',
    units: '%',
    valueType: 'float',
    lastValue: '96.4',
    lastValueAt: new Date().toISOString(),
    error: null,
    hasProblem: false,
    valueMappings: [],
    ...overrides,
  };
}

/** One point a minute from 03:00 UTC. `null` is a missing value, which makes a gap. */
export function buildSeries(values: (number | null)[], overrides: Partial<Schemas['Series']> = {}): Schemas['Series'] {
  const getTime = (minute: number) => new Date(Date.UTC(2026, 2, 9, 3, minute)).toISOString();
  const points = values.flatMap((value, index) =>
    value === null
      ? []
      : { at: getTime(index), min: value, avg: value, max: value, isAfterGap: values[index - 1] === null },
  );
  const numbers = points.map(({ avg }) => avg);
  const avg = numbers.reduce((sum, value) => sum + value / numbers.length, 0);
  const statistics = numbers.length > 0 ? { min: Math.min(...numbers), avg, max: Math.max(...numbers) } : null;
  return { from: getTime(0), to: getTime(60), points, statistics, thresholds: [], isTruncated: false, ...overrides };
}

export function buildThreshold(
  value: number,
  operator: Schemas['Threshold']['operator'] = 'above',
): Schemas['Threshold'] {
  return { triggerId: '201', severity: 4, operator, value };
}

export function buildSearchPage<Row>(
  items: Row[],
  overrides: { nextCursor?: string; totalCount?: number; isTruncated?: boolean } = {},
) {
  return { items, nextCursor: null, totalCount: items.length, isTruncated: false, ...overrides };
}
