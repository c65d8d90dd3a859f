/** The cards in playing order. `at` is past the end when none is left to play. */
export interface Playlist {
  keys: readonly string[];
  at: number;
}

/**
 * Keeps the order in which the story began, so that sorting seen cards last replays nothing. New
 * cards join the end, and a removed one gives way to the next. Unchanged, it is the same object.
 */
export function withCards(playlist: Playlist, cards: readonly string[]): Playlist {
  const { keys, at } = playlist;
  const stays = (key: string) => cards.includes(key);
  const arrived = cards.filter((key) => !keys.includes(key));
  if (arrived.length === 0 && keys.every(stays)) return playlist;
  return { keys: [...keys.filter(stays), ...arrived], at: keys.slice(0, at).filter(stays).length };
}
