/** The store could not be opened. It has not been changed. */
export class UnreadableStore extends Error {
  constructor(
    readonly reason: 'newer' | 'diskFull' | 'damaged',
    cause?: unknown,
  ) {
    super(`The store cannot be opened: ${reason}`, { cause });
  }
}

/** expo-sqlite passes SQLite's and the system's errors on as text only. */
export function isDiskFull(error: unknown): boolean {
  return (
    error instanceof Error &&
    /disk is full|no space left|out of space|enough space/i.test(error.message)
  );
}
