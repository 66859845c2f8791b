const countFormat = new Intl.NumberFormat('en-GB');

/** "10,000" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "1 incident" or "3 incidents" */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
