import type { Threshold } from '../types';

export function isUpperThreshold({ operator }: Threshold): boolean {
  return operator === 'above' || operator === 'atLeast';
}

function isBreached(threshold: Threshold, value: number): boolean {
  if (value === threshold.value) return threshold.operator === 'atLeast' || threshold.operator === 'atMost';
  return isUpperThreshold(threshold) === value > threshold.value;
}

export function findBreachedThreshold(thresholds: Threshold[], value: number): Threshold | undefined {
  return thresholds.find((threshold) => isBreached(threshold, value));
}
