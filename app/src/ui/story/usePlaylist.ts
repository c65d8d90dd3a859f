import { useState } from 'react';
import { withCards, type Playlist } from './playlist';

/** Where a story stands among cards that come and go. */
export function usePlaylist<Card extends { key: string }>(cards: readonly Card[]) {
  const keys = cards.map(({ key }) => key);
  const [known, setPlaylist] = useState<Playlist>({ keys, at: 0 });
  const playlist = withCards(known, keys);
  if (playlist !== known) setPlaylist(playlist);

  const [previous, card, next] = [-1, 0, 1].map((step) =>
    cards.find(({ key }) => key === playlist.keys[playlist.at + step]),
  );
  const mounted = [previous, card, next].filter((each) => each !== undefined);

  // A card that is mounted again has to load again, and to say so again.
  const [showing, setShowing] = useState<readonly string[]>([]);
  const stillShowing = showing.filter((key) => mounted.some((each) => each.key === key));
  if (stillShowing.length < showing.length) setShowing(stillShowing);

  const [moves, setMoves] = useState(0);
  return {
    playlist,
    card,
    next,
    mounted,
    showing: card !== undefined && showing.includes(card.key),
    /** Changes whenever a card's time starts afresh, as on going back from the first. */
    turn: `${moves} ${card?.key}`,
    noteShowing: (key: string) => setShowing((all) => (all.includes(key) ? all : [...all, key])),
    move(step: -1 | 1) {
      setPlaylist({ ...playlist, at: Math.max(0, playlist.at + step) });
      setMoves(moves + 1);
    },
  };
}
