/** The decimal digits that a float64 holds reliably. Zabbix switches to an exponent beyond them. */
const SIGNIFICANT_DIGIT_LIMIT = 15;

function formatExponential(value: number, decimalCount: number): string {
  return value.toExponential(decimalCount).replace(/\.?0*e/, 'E');
}

/** Below 1, `digitCount` counts significant digits, so that a small value never reads as zero. */
function formatFraction(value: number, digitCount: number): string {
  const rounded = Number(value.toPrecision(digitCount));
  const [mantissa = '', exponent] = Math.abs(rounded).toExponential().split('e');
  const decimalCount = mantissa.replace('.', '').length - 1 - Number(exponent);
  return decimalCount < SIGNIFICANT_DIGIT_LIMIT ? rounded.toFixed(decimalCount) : formatExponential(value, digitCount);
}

/** Rounds `value` to at most `decimalCount` decimals, without trailing zeros. */
export function formatNumber(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value);
  if (magnitude === 0) return '0';
  if (magnitude < 1) return formatFraction(value, decimalCount);
  if (magnitude >= 10 ** SIGNIFICANT_DIGIT_LIMIT) return formatExponential(value, decimalCount);
  // Rounding to the reliable digits first makes 679.545 round up, although its float64 is slightly lower.
  const scale = 10 ** decimalCount;
  const rounded = Math.round(Number((magnitude * scale).toPrecision(SIGNIFICANT_DIGIT_LIMIT))) / scale;
  return String(Math.sign(value) * Number(rounded.toPrecision(SIGNIFICANT_DIGIT_LIMIT)));
}
