import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeSettings, SETTINGS } from '../../commands/settings';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Rows, SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function UsageSwitch() {
  const { store } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  return (
    <SwitchRow
      icon={ChartColumn}
      title={t('usage.switch')}
      value={useSlot(SETTINGS).analyticsOn}
      onChange={(analyticsOn) => attempt(() => changeSettings(store, { analyticsOn }))}
    />
  );
}

export function UsageSettings() {
  const { t } = useWords();
  return (
    <Section title={t('usage.title')} note={t('usage.note')}>
      <Rows>
        <UsageSwitch />
      </Rows>
    </Section>
  );
}

/** The first screen's one quiet line about it, which leads to the switch. */
export function UsageLine() {
  const { t } = useWords();
  const { analyticsOn } = useSlot(SETTINGS);
  const [open, setOpen] = useState(false);
  return (
    <>
      {analyticsOn && (
        <Touchable
          label={`${t('usage.line')} ${t('usage.change')}`}
          onPress={() => setOpen(true)}
          style={styles.line}
        >
          <Text variant="caption" color="muted" centered>
            {t('usage.line')}{' '}
            <Text variant="caption" style={styles.link}>
              {t('usage.change')}
            </Text>
          </Text>
        </Touchable>
      )}
      {open && (
        <Sheet title={t('usage.title')} body={t('usage.note')} onClose={() => setOpen(false)}>
          <View style={styles.flush}>
            <UsageSwitch />
          </View>
          <Button tone="quiet" label={t('common.close')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  flush: { marginHorizontal: -GUTTER },
});
