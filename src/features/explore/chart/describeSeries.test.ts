import { buildSeries, buildThreshold } from '../../../../test/buildInventory';
import { describeSeries } from './describeSeries';

test('speaks the minimum, average and maximum with their unit', () => {
  expect(describeSeries(buildSeries([10, 60, 20]), 'CPU', '%')).toContain('Minimum 10%, average 30%, maximum 60%');
});

test('speaks the number of gaps', () => {
  expect(describeSeries(buildSeries([1, null, 2, null, 3]), 'CPU', '%')).toContain('2 gaps in the data.');
});

test.each([
  ['above', 91, true],
  ['above', 90, false],
  ['atLeast', 90, true],
  ['below', 89, true],
  ['below', 91, false],
  ['atMost', 90, true],
] as const)('with the operator %s 90, the last value %d is past the threshold: %s', (operator, value, expected) => {
  const series = buildSeries([value], { thresholds: [buildThreshold(90, operator)] });

  expect(describeSeries(series, 'CPU', '%').includes('past the threshold of 90%')).toBe(expected);
});
