interface Waiter<Item, Answer> {
  item: Item;
  resolve(answer?: Answer): void;
  reject(error: unknown): void;
}

/**
 * A lone item is run at once, and those that arrive meanwhile share the next run. So a rush takes
 * one connection and few statements. `run` answers in the order of its items.
 */
export function inGroups<Item, Answer>(
  maxGroup: number,
  run: (items: Item[]) => Promise<(Answer | undefined)[]>,
): (item: Item) => Promise<Answer | undefined> {
  const waiting: Waiter<Item, Answer>[] = [];
  let running = false;

  async function drain(): Promise<void> {
    running = true;
    while (waiting.length > 0) {
      const group = waiting.splice(0, maxGroup);
      try {
        const answers = await run(group.map(({ item }) => item));
        group.forEach(({ resolve }, place) => resolve(answers[place]));
      } catch (error) {
        // Those behind it fail too, or the line would only grow while the database is away.
        for (const { reject } of [...group, ...waiting.splice(0)]) reject(error);
      }
    }
    running = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!running) void drain();
    });
}
