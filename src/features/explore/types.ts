import type { Schemas } from '../../api';

export type ChartPeriod = Schemas['ChartPeriod'];
export type Host = Schemas['Host'];
export type Item = Schemas['Item'];
export type Series = Schemas['Series'];
export type SeriesPoint = Schemas['SeriesPoint'];
export type Threshold = Schemas['Threshold'];
export type Trigger = Schemas['Trigger'];
export type ValueMapping = Schemas['ValueMapping'];

/** A preset that ends now, or RFC 3339 bounds. Without `to` the range ends now. */
export type TimeRange<Period> = { period: Period } | { from: string; to?: string };
export type ChartRange = TimeRange<ChartPeriod>;
