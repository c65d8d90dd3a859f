import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { dismissLapse, LAPSE_UNREAD } from '../../pro/settlePlan';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { countLocked } from './useGate';

/** Says once what the end of Pro has changed. After that, Settings and the habits' rows say it. */
export function LapseNotice() {
  const navigation = useNavigation();
  const { store } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const count = countLocked(useHabits(), useToday());
  if (!useSlot(LAPSE_UNREAD)) return null;
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading">
          {t('pro.lapse.title')}
        </Text>
        <Text variant="detail" color="muted">
          {t('pro.lapse.body')}
        </Text>
      </View>
      {count > 0 && (
        <View>
          <Text variant="emphasis">{t('pro.lapse.locked', { count })}</Text>
          <Text variant="detail" color="muted">
            {t('pro.lapse.wayOut')}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          small
          label={t('pro.lapse.options')}
          onPress={() => navigation.navigate('Paywall', count > 0 ? { reason: 'locked' } : {})}
        />
        <Button
          small
          tone="quiet"
          label={t('pro.lapse.dismiss')}
          onPress={() => attempt(() => dismissLapse(store))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
