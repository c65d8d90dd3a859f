/** Epoch milliseconds. The end is not included. */
export interface Interval {
  start: number;
  end: number;
}

/** In order and with no overlap, so that what phone and watch both recorded counts once. */
export function union(intervals: readonly Interval[]): Interval[] {
  const joined: Interval[] = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (end > start) joined.push({ start, end });
  }
  return joined;
}

/** What is left of a workout without its pauses, or of a night without its waking. */
export function without(whole: Interval, gaps: readonly Interval[]): Interval[] {
  const parts = [];
  let { start } = whole;
  for (const gap of union(gaps)) {
    parts.push({ start, end: Math.min(gap.start, whole.end) });
    start = Math.max(start, gap.end);
  }
  return [...parts, { start, end: whole.end }].filter((part) => part.end > part.start);
}
