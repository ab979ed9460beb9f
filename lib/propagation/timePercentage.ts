/** A percentage of time. Outside the range of a method, `pct` is only a bound on the true value. */
export interface TimePercentage {
  pct: number;
  bound: 'exact' | 'atLeast' | 'atMost';
}
