import fc from 'fast-check';

import { buildSeries, buildThreshold } from '../../../../test/buildInventory';
import type { Series } from '../types';
import { buildChartLayout, findTouchedPoint, splitAtGaps } from './chartLayout';

const GIGABYTE = 1024 ** 3;

function buildLayout(series: Series, units = '') {
  return buildChartLayout(series, units, 326, 250);
}

function listTickLabels(values: number[], units: string): string[] {
  return buildLayout(buildSeries(values), units).ticks.map(({ label }) => label);
}

test('labels a byte axis with round binary units', () => {
  expect(listTickLabels([20.2 * GIGABYTE, 23.7 * GIGABYTE], 'B')).toEqual([
    '20 GB',
    '21 GB',
    '22 GB',
    '23 GB',
    '24 GB',
  ]);
});

test('labels a seconds axis with round times', () => {
  expect(listTickLabels([10, 290], 's')).toEqual(['0', '1m', '2m', '3m', '4m', '5m']);
});

test('adds decimals until the labels of a narrow axis differ', () => {
  const labels = listTickLabels([21.401 * GIGABYTE, 21.404 * GIGABYTE], 'B');

  expect(new Set(labels).size).toBe(labels.length);
});

test('widens the axis for a threshold near the data', () => {
  const layout = buildLayout(buildSeries([60, 70], { thresholds: [buildThreshold(90)] }));

  expect(layout.includesValue(90)).toBe(true);
});

test('keeps the shape of the data when a threshold is far away', () => {
  const layout = buildLayout(buildSeries([1, 2], { thresholds: [buildThreshold(5000)] }));

  expect(layout.includesValue(5000)).toBe(false);
});

test('positions every finite value inside the plot', () => {
  const values = fc.array(fc.double({ noNaN: true, noDefaultInfinity: true }), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(values, fc.constantFrom('', 'B', 's', 'unixtime'), (numbers, units) => {
      const layout = buildLayout(buildSeries(numbers), units);
      expect(numbers.filter((value) => !layout.includesValue(value))).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('widens the value axis for large text', () => {
  const series = buildSeries([60, 70]);

  expect(buildChartLayout(series, '%', 326, 250, 1.5).right).toBeLessThan(buildLayout(series, '%').right);
});

test('shows fewer time labels with large text', () => {
  const series = buildSeries([60, 70]);

  const { timeTicks } = buildChartLayout(series, '%', 326, 250, 1.5);

  expect(timeTicks.length).toBeLessThan(buildLayout(series, '%').timeTicks.length);
});

test('splits the line at a gap', () => {
  const runs = splitAtGaps(buildSeries([1, 2, null, 3]).points);

  expect(runs.map((run) => run.map(({ avg }) => avg))).toEqual([[1, 2], [3]]);
});

test('finds the point nearest to a touch', () => {
  const series = buildSeries([10, 20, 15, 30]);
  const layout = buildLayout(series);

  expect(findTouchedPoint(series.points, layout, layout.right / 60 + 1)?.avg).toBe(20);
});

test('snaps a touch beside a spike to the spike', () => {
  const series = buildSeries([10, 99, 10]);
  const layout = buildLayout(series);

  expect(findTouchedPoint(series.points, layout, layout.right / 60 + 3.5)?.avg).toBe(99);
});
