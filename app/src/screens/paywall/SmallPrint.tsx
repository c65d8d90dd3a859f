import { Linking, StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { Text } from '../../ui/Text';
import { TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const PAGES = ['terms', 'privacy'] as const;

/** What the stores require beside a price. */
export function SmallPrint() {
  const { ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const open = (page: string) =>
    attempt(() => Linking.openURL(`${ports.serverUrl}/${page}`), t('pro.linkFailed'));
  return (
    <View style={styles.print}>
      <Text variant="caption" color="muted">
        {t(`pro.storeTerms.${ports.purchases.platform}`)}
      </Text>
      <View style={styles.links}>
        {PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            label={t(`pro.links.${page}`)}
            onPress={() => open(page)}
            style={styles.link}
          >
            <Text variant="emphasis" style={styles.underlined}>
              {t(`pro.links.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { paddingHorizontal: 4, paddingTop: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
  link: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
