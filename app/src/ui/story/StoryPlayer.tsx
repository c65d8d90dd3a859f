import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { announce } from '../announce';
import { IconButton } from '../Button';
import { PAPER } from '../palette';
import { GUTTER, RADIUS, ThemeContext, type Theme } from '../theme';
import { ToastHost } from '../Toast';
import { ProgressBars } from './ProgressBars';
import { HeaderShade, SwipeUpButton, TapZones } from './StoryControls';
import { useCardClock } from './useCardClock';
import { usePlaylist } from './usePlaylist';
import { useSwipe } from './useSwipe';

export interface StoryCard {
  key: string;
  /** All that a screen reader says of the card. */
  label: string;
}

interface Props<Card> {
  /** They may come and go while it plays. With none left to play, the story closes. */
  cards: readonly Card[];
  paused?: boolean;
  /** Cards start below the header, instead of filling the screen behind it. */
  framed?: boolean;
  /** The last card stays when its time is up. */
  lingers?: boolean;
  /** A card calls `onShowing` once it has something to show, be it an error. Its time waits for that. */
  renderCard: (card: Card, onShowing: () => void) => ReactNode;
  /** Laid out in a row, before the player's own Pause and Close. */
  renderHeader: (card: Card) => ReactNode;
  renderFooter?: (card: Card) => ReactNode;
  swipeUp?: { label: (card: Card) => string; run: (card: Card) => void };
  /** The card is on the screen and showing, not merely mounted ahead. */
  onSeen?: (card: Card) => void;
  onClose: () => void;
}

/** A story is dark in any theme, and so is all that its slots hold. */
const THEATRE: Theme = { scheme: 'dark', colors: PAPER.dark };

export function StoryPlayer<Card extends StoryCard>(props: Props<Card>) {
  const { framed, swipeUp, onClose } = props;
  const { t } = useWords();
  const { ports } = usePhone();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const watched = useWatched(ports.active) && focused;
  const spoken = useWatched(ports.screenReader);
  const [held, setHeld] = useState(false);
  const [stopped, setStopped] = useState(false);

  const story = usePlaylist(props.cards);
  const { card } = story;
  const forward = () => (story.next ? story.move(1) : onClose());
  const goUp = () => card && swipeUp?.run(card);
  const swipe = useSwipe(onClose, goUp);

  const seen = watched && story.showing;
  const waiting = props.paused || spoken || stopped || held || swipe.swiping;
  const passed = useCardClock(story.turn, seen && !waiting, () => {
    if (story.next || !props.lingers) forward();
  });

  const present = useEffectEvent(() => {
    if (!card) return onClose();
    if (!seen) return;
    if (spoken) announce(card.label);
    props.onSeen?.(card);
  });
  useEffect(() => {
    if (focused) present();
  }, [focused, seen, card?.key]);

  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <View onAccessibilityEscape={onClose} style={[styles.theatre, edges]}>
      <ThemeContext value={THEATRE}>
        {focused && <StatusBar style="light" />}
        <Animated.View style={[styles.stage, swipe.style]}>
          <View style={[styles.header, { paddingTop: insets.top + 14 }]}>
            {!framed && <HeaderShade />}
            <ProgressBars {...story.playlist} passed={passed} />
            <View style={styles.headerRow}>
              <View style={styles.slot}>{card && props.renderHeader(card)}</View>
              {!spoken && (
                <IconButton
                  tone="plain"
                  icon={stopped ? Play : Pause}
                  label={stopped ? t('player.play') : t('player.pause')}
                  onPress={() => setStopped(!stopped)}
                />
              )}
              <IconButton tone="plain" icon={X} label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          <GestureDetector gesture={swipe.gesture}>
            <View collapsable={false} style={framed ? styles.fill : StyleSheet.absoluteFill}>
              {story.mounted.map((each) => (
                <View
                  key={each.key}
                  accessible={each === card}
                  role="img"
                  aria-label={each.label}
                  aria-hidden={each !== card}
                  style={[StyleSheet.absoluteFill, each !== card && styles.ahead]}
                >
                  {props.renderCard(each, () => story.noteShowing(each.key))}
                </View>
              ))}
              <TapZones
                onPrevious={swipe.unlessSwiped(() => story.move(-1))}
                onNext={swipe.unlessSwiped(forward)}
                onHold={setHeld}
              />
            </View>
          </GestureDetector>
          {focused && <ToastHost />}
        </Animated.View>
        {card && (
          <View style={styles.footer}>
            {props.renderFooter?.(card)}
            {swipeUp && <SwipeUpButton label={swipeUp.label(card)} onPress={goUp} />}
          </View>
        )}
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  theatre: { flex: 1, overflow: 'hidden', backgroundColor: THEATRE.colors.background },
  fill: { flex: 1 },
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  header: { zIndex: 1, paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
  headerRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 },
  slot: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  ahead: { opacity: 0 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 14, gap: 4 },
});
