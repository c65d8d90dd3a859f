import { monthSpan, takesSlot, toIsoDate, wasKeptDuring } from '@crews/core';
import PrinterIcon from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { htmlOf } from '../../print/html';
import { CHOSEN_PAPER, PAPER_NAMES, PAPER_SIZES, usualPaper } from '../../print/paper';
import type { Printer } from '../../print/printer';
import { sheetOf } from '../../print/sheet';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/Choices';
import { StackHeader, Switcher } from '../../ui/Header';
import { Pair } from '../../ui/Pair';
import { Rows, SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { HabitChoice } from './HabitChoice';
import { SheetPreview } from './SheetPreview';

const WAYS = [
  { way: 'sharePdf', icon: Share, tone: 'quiet' },
  { way: 'print', icon: PrinterIcon, tone: 'primary' },
] as const;

export function PrintScreen({ navigation, route }: ScreenProps<'Print'>) {
  const { store, ports } = usePhone();
  const { serverUrl } = ports;
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const attempt = useAttempt();
  const paper = useSlot(CHOSEN_PAPER) ?? usualPaper(format.locale);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [onePerPage, setOnePerPage] = useState(false);
  const [busy, setBusy] = useState<keyof Printer | null>(null);

  const { month } = route.params;
  const all = useHabits();
  const offered = all.filter(
    (habit) => takesSlot(habit, today) && wasKeptDuring(habit, monthSpan(month)),
  );
  const habits = offered.filter(({ id }) => !leftOut.includes(id));
  const sheet = sheetOf(words, { month, habits, paper, onePerPage, serverUrl });

  async function send(way: keyof Printer) {
    const name = `ring-${toIsoDate(month).slice(0, 7)}`;
    setBusy(way);
    await attempt(
      () => ports.printer[way]({ name, html: htmlOf(sheet), ...PAPER_SIZES[paper] }),
      t('print.failed'),
    );
    setBusy(null);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('print.title')}
          subtitle={t('print.pages', { count: sheet.pages.length })}
        />
      }
      footer={
        <Pair>
          {WAYS.map(({ way, ...look }) => (
            <Button
              key={way}
              {...look}
              label={t(`print.${way}`)}
              busy={busy === way}
              disabled={busy !== null}
              onPress={() => send(way)}
            />
          ))}
        </Pair>
      }
    >
      <View style={styles.month}>
        <Text role="heading" variant="figure" style={styles.title}>
          {sheet.title}
        </Text>
        <Switcher
          previous={{
            label: t('month.previous'),
            disabled: month <= today && all.every(({ start }) => start >= month),
          }}
          next={{ label: t('month.next'), disabled: month > today }}
          onStep={(step) => navigation.setParams({ month: monthSpan(month, step).from })}
        />
      </View>
      <SheetPreview sheet={sheet} />
      <Text variant="caption" color="muted" centered>
        {t('print.privacy')}
      </Text>
      <Segmented
        label={t('print.paper')}
        options={PAPER_NAMES.map((value) => ({ value, label: t(`print.papers.${value}`) }))}
        value={paper}
        onChange={(chosen) => attempt(() => store.write((tx) => tx.putSlot(CHOSEN_PAPER, chosen)))}
      />
      {offered.length > 1 && (
        <Rows>
          <SwitchRow title={t('print.onePerPage')} value={onePerPage} onChange={setOnePerPage} />
        </Rows>
      )}
      {offered.length > 0 && (
        <HabitChoice habits={offered} leftOut={leftOut} onChange={setLeftOut} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, paddingStart: 4 },
});
