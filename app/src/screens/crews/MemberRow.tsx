import type { BoardRow, Crew } from '@crews/contract';
import SmilePlus from 'lucide-react-native/icons/face-slightly-smiling-plus';
import { StyleSheet, View } from 'react-native';
import { useAct } from '../../hooks/useAct';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeOutcomes, joinPhrases } from '../../i18n/describe';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textSize';
import { RADIUS, TOUCH, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { cheeredDay, describeMember, glyphOf } from './describeMember';
import { LastSeven } from './LastSeven';

interface Props {
  crew: Crew;
  row: BoardRow;
  /** A nudge or reaction to this member has not been sent yet. */
  pending: boolean;
  onOpen: () => void;
}

export function MemberRow({ crew, row, pending, onOpen }: Props) {
  const { ports, usage } = usePhone();
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const large = useLargeText();
  const act = useAct();
  const { member, today, nudge } = row;
  const isMe = useAccount()?.id === member.userId;
  const name = isMe ? t('board.me') : member.name;
  const detail = joinPhrases(
    describeMember(words, crew, row, useToday()),
    isMe && crew.adminId === member.userId && t('crewSettings.admin'),
    pending && nudge !== 'sent' && t('crews.pending'),
  );
  const color = colors.habit[crew.color];
  const glyph = glyphOf(today);
  const { reactions } = cheeredDay(row, isMe);
  const count = reactions.length;

  function sendNudge() {
    ports.haptics('tap');
    usage.count('nudgeSent');
    void act({ name: 'nudge', input: { crewId: crew.id, to: member.userId, date: today.date } });
  }

  return (
    <View style={[styles.row, large && styles.stacked]}>
      <Touchable
        label={`${name}, ${detail}`}
        accessibilityHint={t('board.lastSeven', {
          summary: describeOutcomes(
            words,
            row.lastSeven.map((day) => day.outcome),
          ),
        })}
        onPress={onOpen}
        style={[styles.person, large && styles.wholeLine]}
      >
        <Avatar name={member.name} color={member.color} />
        <View style={styles.words}>
          <View style={styles.nameLine}>
            <Text variant="heading" style={styles.name}>
              {name}
            </Text>
            <LastSeven days={row.lastSeven} color={color} />
          </View>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </View>
      </Touchable>
      {(count > 0 || (row.showedUp && !isMe)) && (
        <Touchable
          label={
            count > 0
              ? t('board.reactions', { name: member.name, count })
              : t('board.reactTo', { name })
          }
          onPress={onOpen}
          style={styles.react}
        >
          <View style={[styles.chip, { backgroundColor: colors.track }]}>
            {count > 0 ? (
              <Text variant="detail">{`${[...new Set(reactions.map(({ emoji }) => emoji))].slice(0, 2).join('')} ${format.number(count)}`}</Text>
            ) : (
              <SmilePlus size={17} color={colors.ink} />
            )}
          </View>
        </Touchable>
      )}
      {nudge === 'possible' && (
        <Button
          small
          label={t('board.nudge')}
          spokenLabel={t('board.nudgeName', { name })}
          onPress={sendNudge}
        />
      )}
      {nudge === 'sent' && (
        <Text variant="emphasis" color="muted">
          {pending ? t('crews.pending') : t('board.nudged')}
        </Text>
      )}
      {!nudge && glyph && <StatusGlyph status={glyph} color={color} size={28} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingEnd: 16 },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 16,
    paddingVertical: 12,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: 10 },
  wholeLine: { minWidth: '100%', paddingBottom: 4 },
  words: { flex: 1, gap: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexShrink: 1 },
  react: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  chip: {
    minHeight: 30,
    paddingHorizontal: 9,
    borderRadius: RADIUS.round,
    justifyContent: 'center',
  },
});
