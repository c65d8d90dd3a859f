import type { Board, BoardRow, Reaction } from '@crews/contract';
import { nextStamp } from '@crews/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAct } from '../../hooks/useAct';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { QuestionProvider } from '../../ui/Question';
import { ReactionBar } from '../../ui/ReactionBar';
import { Sheet } from '../../ui/Sheet';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import {
  cheeredDay,
  describeBoardDay,
  describeCheers,
  describeMember,
  glyphOf,
} from './describeMember';
import { MemberSafety } from './MemberSafety';

/** A member's last seven days. Each can be picked, to see its reactions and to add one. */
export function MemberSheet({
  board: { crew, members, reactions },
  row,
  onClose,
}: {
  board: Board;
  row: BoardRow;
  onClose: () => void;
}) {
  const { ports, usage } = usePhone();
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const act = useAct();
  const me = useAccount()?.id;
  const [picked, setPicked] = useState(cheeredDay(row, row.member.userId === me).date);
  const day = row.lastSeven.find(({ date }) => date === picked) ?? row.today;
  const { userId: to, name } = row.member;

  function react(emoji: Reaction['emoji']) {
    const earlier = reactions.find((it) => it.from === me && it.to === to && it.date === day.date);
    const updatedAt = nextStamp(ports.clock.now(), earlier?.updatedAt);
    ports.haptics('tap');
    onClose();
    if (emoji) usage.count('reactionSent');
    void act({ name: 'react', input: { crewId: crew.id, to, date: day.date, emoji, updatedAt } });
  }

  const cheers = describeCheers(words, day.reactions, members, me);

  return (
    <Sheet title={name} body={describeMember(words, crew, row, useToday())} onClose={onClose}>
      <View role="radiogroup" aria-label={t('today.whichDay')} style={styles.week}>
        {row.lastSeven.map((it) => {
          const status = glyphOf(it);
          return (
            <Touchable
              key={it.date}
              label={`${format.date(it.date, 'weekday')}, ${describeBoardDay(words, crew, it)}`}
              role="radio"
              aria-checked={it.date === day.date}
              disabled={it.outcome === 'outside'}
              onPress={() => setPicked(it.date)}
              style={[styles.day, it.date === day.date && { borderColor: colors.ink }]}
            >
              <Text variant="caption" color="muted">
                {format.date(it.date, 'weekdayLetter')}
              </Text>
              <StatusGlyph
                status={status ?? 'unmarked'}
                color={status ? colors.habit[crew.color] : colors.line}
                size={26}
              />
            </Touchable>
          );
        })}
      </View>
      {cheers.length > 0 && (
        <Text variant="detail" centered>
          {cheers}
        </Text>
      )}
      {to !== me && !row.member.blocked && (
        <ReactionBar
          label={t('board.reactTo', { name })}
          value={day.reactions.find(({ from }) => from === me)?.emoji ?? null}
          onChange={react}
        />
      )}
      {to !== me && (
        // iOS shows a second sheet only from within the first.
        <QuestionProvider>
          <MemberSafety crewId={crew.id} member={row.member} onDone={onClose} />
        </QuestionProvider>
      )}
      <Button tone="plain" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginBottom: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 5,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
