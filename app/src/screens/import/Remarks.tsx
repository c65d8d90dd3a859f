import { parseIsoDate } from '@crews/core';
import type { AdjustCode, Place, Remark, SkipCode } from '@crews/core/import/index';
import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const SHOWN_PLACES = 3;

/** Their values are ratios such as `3/10`, and the card shows the resulting rule instead. */
const SHOWN_AS_RULES: (SkipCode | AdjustCode)[] = [
  'scheduleRounded',
  'targetGuessed',
  'targetMadeDaily',
  'limitMadeDaily',
];

export function describePlace({ t, format }: Words, { line, value: text }: Place): string {
  const day = parseIsoDate(text);
  const value = day === null ? text : format.date(day, 'dated');
  return line === null ? value : t('importing.onLine', { line, value });
}

export function RemarkLine({
  icon: Icon,
  text,
  detail,
}: {
  icon: LucideIcon;
  text: string;
  detail?: string;
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon size={15} color={colors.muted} style={styles.icon} />
      <View style={styles.words}>
        <Text variant="detail">{text}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** What is left out and what is changed, each with its first cases. */
export function Remarks({
  skipped,
  adjusted,
}: {
  skipped: Remark<SkipCode>[];
  adjusted: Remark<AdjustCode>[];
}) {
  const words = useWords();
  const { t } = words;
  function lineOf({ code, count, places }: Remark<SkipCode | AdjustCode>, icon: LucideIcon) {
    const shown = SHOWN_AS_RULES.includes(code) ? [] : places.slice(0, SHOWN_PLACES);
    const more = shown.length > 0 ? count - shown.length : 0;
    const detail = joinPhrases(
      ...shown.map((place) => describePlace(words, place)),
      more > 0 && t('importing.morePlaces', { count: more }),
    );
    return (
      <RemarkLine
        key={code}
        icon={icon}
        text={t(`importing.remarks.${code}`, { count })}
        detail={detail}
      />
    );
  }
  return [
    ...skipped.map((it) => lineOf(it, CircleMinus)),
    ...adjusted.map((it) => lineOf(it, Info)),
  ];
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8 },
  icon: { marginTop: 2 },
  words: { flex: 1, gap: 1 },
});
