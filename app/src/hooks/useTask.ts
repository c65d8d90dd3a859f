import { useState } from 'react';

/** For an action that takes a while: whether it is running, and the function that runs it. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  async function run<Result>(task: () => Promise<Result>): Promise<Result> {
    setBusy(true);
    return task().finally(() => setBusy(false));
  }
  return [busy, run] as const;
}
