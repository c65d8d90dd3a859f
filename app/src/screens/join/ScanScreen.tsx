import { useLinkTo } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { pathOfLink } from '../../navigation/linking';
import type { ScreenProps } from '../../navigation/routes';
import { useAnnouncement } from '../../ui/announce';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const phone = usePhone();
  const { t } = useWords();
  const { colors } = useTheme();
  const linkTo = useLinkTo();
  const [foreign, setForeign] = useState(false);
  useAnnouncement(foreign && t('scan.foreign'));
  // A camera reports the same code many times a second.
  const found = useRef(false);

  function follow(text: string) {
    const path = pathOfLink(phone, text);
    setForeign(path === null);
    if (path === null || found.current) return;
    found.current = true;
    phone.ports.haptics('success');
    navigation.popToTop();
    linkTo(path);
  }

  return (
    <Screen header={<StackHeader title={t('scan.title')} />}>
      <View style={[styles.window, { backgroundColor: colors.track }]}>
        <phone.ports.scanner onScan={follow} />
      </View>
      <Text aria-live="polite" color={foreign ? 'warning' : 'muted'} centered>
        {foreign ? t('scan.foreign') : t('scan.hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  window: {
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
