const FIRST_MS = 1000;
const LONGEST_MS = 60_000;

/** Doubles with each failure. The jitter keeps every phone from coming back at the same moment. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}
