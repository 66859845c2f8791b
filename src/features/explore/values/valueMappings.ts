import type { ValueMapping } from '../types';

const NUMBER_PATTERN = String.raw`-?\d*\.?\d+(?:[eE][+-]?\d+)?`;
const RANGE_PATTERN = new RegExp(String.raw`^\s*(${NUMBER_PATTERN})\s*(?:-\s*(${NUMBER_PATTERN})\s*)?$`);

/** `ranges` is a list such as `1-10,-5--1,99`. */
function isInRanges(value: number, ranges: string): boolean {
  return ranges.split(',').some((range) => {
    const [, start, end = start] = RANGE_PATTERN.exec(range) ?? [];
    return value >= Number(start) && value <= Number(end);
  });
}

function matchesPattern(value: string, pattern: string): boolean {
  try {
    return new RegExp(pattern).test(value);
  } catch {
    // Zabbix patterns are PCRE, and JavaScript rejects some of that syntax.
    return false;
  }
}

function matchesMapping(value: number | string, mapping: ValueMapping): boolean {
  if (typeof value === 'string') {
    return mapping.type === 'pattern'
      ? matchesPattern(value, mapping.value)
      : mapping.type === 'equal' && value === mapping.value;
  }
  switch (mapping.type) {
    case 'equal':
      return value === parseFloat(mapping.value);
    case 'atLeast':
      return value >= parseFloat(mapping.value);
    case 'atMost':
      return value <= parseFloat(mapping.value);
    case 'range':
      return isInRanges(value, mapping.value);
    case 'pattern':
    case 'default':
      return false;
  }
}

/** Returns the label of the first mapping that matches `value`, or else that of the default mapping. */
export function findValueLabel(value: number | string, mappings: ValueMapping[]): string | undefined {
  const mapping =
    mappings.find((candidate) => matchesMapping(value, candidate)) ?? mappings.find(({ type }) => type === 'default');
  return mapping?.label;
}
