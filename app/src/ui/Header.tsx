import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidth } from '../hooks/useWidth';
import { useWords } from '../hooks/useWords';
import { IconButton } from './Button';
import { useArrows } from './Directed';
import { Text } from './Text';
import { lettersIn, scaled } from './textSize';
import { GUTTER, TOUCH, TYPE } from './theme';

/** A header does not scroll, so it must leave room for what does. */
const MOST_GROWTH = 1.3;
const TITLE_LETTER_WIDTH = 20;

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the far end. */
  children?: ReactNode;
}

/** The large title of a tab. It shrinks rather than break a word. */
export function TabHeader({ title, subtitle, children }: Props) {
  const [width, onLayout] = useWidth();
  const letters = Math.max(...title.split(' ').map(lettersIn));
  const fitting = Math.max(0.6, width / (letters * TITLE_LETTER_WIDTH));
  return (
    <View style={styles.tab}>
      <View onLayout={onLayout} style={styles.tabWords}>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={MOST_GROWTH}>
          {subtitle ?? ' '}
        </Text>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1}
          style={width > 0 && fitting < 1 && scaled(TYPE.title, fitting)}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The bar of a pushed screen, or with `closes`, of a sheet. */
export function StackHeader({ title, subtitle, closes, children }: Props & { closes?: boolean }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { Back } = useArrows();
  return (
    <View style={styles.stack}>
      <IconButton
        icon={closes ? X : Back}
        label={closes ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.stackWords}>
        <Text role="heading" variant="heading" centered maxFontSizeMultiplier={MOST_GROWTH}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted" centered maxFontSizeMultiplier={MOST_GROWTH}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface Step {
  label: string;
  disabled: boolean;
}

/** Previous and next, for days, months and years. */
export function Switcher({
  previous,
  next,
  onStep,
}: {
  previous: Step;
  next: Step;
  onStep: (step: -1 | 1) => void;
}) {
  const { Back, Forward } = useArrows();
  return (
    <>
      <IconButton {...previous} icon={Back} onPress={() => onStep(-1)} />
      <IconButton {...next} icon={Forward} onPress={() => onStep(1)} />
    </>
  );
}

const styles = StyleSheet.create({
  tab: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, padding: GUTTER, paddingTop: 20 },
  tabWords: { flex: 1, paddingStart: 4 },
  stack: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 8,
  },
  stackWords: { flex: 1 },
  actions: { minWidth: TOUCH, flexDirection: 'row', gap: 8 },
});
