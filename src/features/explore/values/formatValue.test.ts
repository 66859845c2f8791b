import { getUnixTime } from 'date-fns';
import fc from 'fast-check';

import type { ValueMapping } from '../types';
import { formatAlignedMeasurements, formatItemValue } from './formatValue';

function formatFloat(value: number | string, units: string, valueMappings: ValueMapping[] = []): string {
  return formatItemValue(value, { units, valueType: 'float', valueMappings });
}

test.each([
  ['6442450944', 'B', '6 GB'],
  ['1023', 'B', '1023 B'],
  ['1048575', 'B', '1 MB'],
  ['18446744073709551615', 'B', '16 EB'],
  ['0', 'B', '0 B'],
  ['-1536', 'Bps', '-1.5 KBps'],
  ['125000000', 'bps', '125 Mbps'],
  ['679545', 'bps', '679.55 Kbps'],
  ['1e30', 'W', '1000000 YW'],
  ['37.25', '%', '37.25%'],
  ['99.99999', '%', '100%'],
  ['2500', 'ms', '2500 ms'],
  ['2310', '!w/s', '2310 w/s'],
  ['1234567.891234', '', '1234567.8912'],
  ['0.000012345678', '', '0.00001235'],
  ['1.5e-20', '', '1.5E-20'],
  ['18446744073709551615', '', '1.8447E+19'],
  ['-1.7976931348623157e308', '', '-1.7977E+308'],
  ['0', 's', '0'],
  ['0.0425', 's', '42.5ms'],
  ['61.5', 's', '1m 1s 500ms'],
  ['-3930', 's', '-1h 5m 30s'],
  ['86461', 's', '1d 1m'],
  ['40000000', 's', '1y 3M 7d'],
  ['31496449', 's', '1y'],
  ['1234567', 'uptime', '14 days, 06:56:07'],
  ['86400', 'uptime', '1 day, 00:00:00'],
  ['59', 'uptime', '00:00:59'],
  ['0', 'unixtime', 'Never'],
  ['18446744073709551615', 'unixtime', '1.8447E+19'],
])('formats %s with the units "%s" as %s', (value, units, expected) => {
  expect(formatFloat(value, units)).toBe(expected);
});

test('formats unixtime in the local time zone', () => {
  expect(formatFloat(getUnixTime(new Date(2026, 2, 9, 3, 4, 5)), 'unixtime')).toBe('2026-03-09 03:04:05');
});

test('formats every finite non-zero value as a non-zero number', () => {
  const nonZeroValue = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0);

  fc.assert(
    fc.property(nonZeroValue, fc.constantFrom('', 'B', 'bps', '%', 's'), (value, units) => {
      const text = formatFloat(value, units);
      expect(text).toMatch(/[1-9]/);
      expect(text).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('value maps', () => {
  const mappings: ValueMapping[] = [
    { type: 'default', value: '', label: 'Other' },
    { type: 'equal', value: '1', label: 'Up' },
    { type: 'range', value: '-9--5, 2-4,7', label: 'Degraded' },
    { type: 'atLeast', value: '100', label: 'High' },
    { type: 'atMost', value: '-100', label: 'Low' },
    { type: 'pattern', value: '(?i)unsupported', label: 'Invalid' },
    { type: 'pattern', value: '^v\\d', label: 'Release' },
  ];

  test.each([
    ['1.0', 'Up (1)'],
    ['-6', 'Degraded (-6)'],
    ['4', 'Degraded (4)'],
    ['7', 'Degraded (7)'],
    ['100', 'High (100)'],
    ['-100', 'Low (-100)'],
    ['5', 'Other (5)'],
  ])('maps the number %s to %s', (value, expected) => {
    expect(formatFloat(value, '', mappings)).toBe(expected);
  });

  test.each([
    ['1', 'Up (1)'],
    ['v2', 'Release (v2)'],
    ['200', 'Other (200)'],
  ])('maps the text %s to %s', (value, expected) => {
    expect(formatItemValue(value, { units: '', valueType: 'character', valueMappings: mappings })).toBe(expected);
  });
});

describe('formatAlignedMeasurements', () => {
  test.each([
    [[68, 73.456, 96.4], '%', ['68.00%', '73.46%', '96.40%']],
    [[60, 75, 95], '%', ['60%', '75%', '95%']],
    [[1024, 1536, 2048], 'B', ['1.0 KB', '1.5 KB', '2.0 KB']],
    [[0.0012, 0.03456, 1.23456], '', ['0.0012', '0.0346', '1.2346']],
    [[0.04, 0.0425, 0.12025], 's', ['40.00ms', '42.50ms', '120.25ms']],
  ])('gives %j in "%s" one number of decimals', (values, units, expected) => {
    expect(formatAlignedMeasurements(values, units)).toEqual(expected);
  });

  test('keeps the parts of a duration', () => {
    expect(formatAlignedMeasurements([0, 90], 's')).toEqual(['0', '1m 30s']);
  });

  test('rounds a duration over a second to whole milliseconds', () => {
    expect(formatAlignedMeasurements([1.6, 2.42667], 's')).toEqual(['1s 600ms', '2s 427ms']);
  });

  test('does not round a very small value to zero', () => {
    expect(formatAlignedMeasurements([0.0000012, 5], '')).toEqual(['0.0000012', '5']);
  });
});
