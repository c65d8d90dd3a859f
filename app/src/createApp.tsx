import type { Settings } from '@crews/core';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PLAN } from './commands/plan';
import { SETTINGS } from './commands/settings';
import { PhoneContext } from './hooks/usePhone';
import { useWatched } from './hooks/useWatched';
import { WordsContext } from './hooks/useWords';
import { wordsFor, type Words } from './i18n/words';
import { Navigation } from './navigation/Navigation';
import { openPhone, type Phone } from './phone';
import type { Ports } from './ports';
import { CrashScreen } from './screens/crash/CrashScreen';
import { UnreadableScreen } from './screens/unreadable/UnreadableScreen';
import { variable } from './store/watched';
import { Directed } from './ui/Directed';
import { QuestionProvider } from './ui/Question';
import { TextSizeContext } from './ui/textSize';
import { ThemeContext } from './ui/theme';
import { FREE_THEME, themeInForce, THEMES, type ThemeName } from './ui/themes';
import { ToastProvider } from './ui/Toast';

/** Opens the store at once, and returns the root component. `opened` is for work with no screen. */
export function createApp(ports: Ports) {
  void preventAutoHideAsync();
  const outcome = variable<{ phone: Phone } | { error: unknown; words: Words } | null>(null);
  let opening: Promise<Phone>;

  function open() {
    outcome.set(null);
    opening = openPhone(ports);
    opening.then(
      (phone) => outcome.set({ phone }),
      async (error: unknown) => outcome.set({ error, words: await wordsFor(ports.locale) }),
    );
  }
  open();

  function App() {
    const [fontsLoaded, fontError] = useFonts({
      Inter_400Regular,
      Inter_600SemiBold,
      Inter_700Bold,
    });
    const opened = useWatched(outcome);
    const ready = opened !== null && (fontsLoaded || fontError !== null);
    useEffect(() => {
      if (ready) hide();
    }, [ready]);

    if (!ready) return null;
    if ('phone' in opened) return <OpenApp phone={opened.phone} />;
    return (
      <Surroundings ports={ports} words={opened.words} appearance="system" themeName={FREE_THEME}>
        <QuestionProvider>
          <UnreadableScreen error={opened.error} ports={ports} onRetry={open} />
        </QuestionProvider>
      </Surroundings>
    );
  }

  return { App, opened: () => opening };
}

function OpenApp({ phone }: { phone: Phone }) {
  const words = useWatched(phone.words);
  const { appearance, theme } = useWatched(phone.store.slot(SETTINGS));
  const plan = useWatched(phone.store.slot(PLAN));
  const themeName = useWatched(phone.pro.triedTheme) ?? themeInForce(theme, plan);
  return (
    <PhoneContext value={phone}>
      <Surroundings ports={phone.ports} words={words} appearance={appearance} themeName={themeName}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={phone.usage.crash}>
          <Navigation />
        </ErrorBoundary>
      </Surroundings>
    </PhoneContext>
  );
}

/** What any screen needs around it, with or without a store. */
function Surroundings({
  ports,
  words,
  appearance,
  themeName,
  children,
}: {
  ports: Ports;
  words: Words;
  appearance: Settings['appearance'];
  themeName: ThemeName;
  children: ReactNode;
}) {
  const textSize = useWatched(ports.textSize);
  const spoken = useWatched(ports.screenReader);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  const colors = THEMES[themeName][scheme];
  const theme = useMemo(() => ({ scheme, colors }) as const, [scheme, colors]);

  // The keyboard, pickers and share sheet follow the choice. A browser's cannot be told to.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  // The window shows behind screens as they slide, and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WordsContext value={words}>
          <ThemeContext value={theme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <TextSizeContext value={textSize}>
              <Directed style={{ flex: 1 }}>
                <ToastProvider spoken={spoken}>{children}</ToastProvider>
              </Directed>
            </TextSizeContext>
          </ThemeContext>
        </WordsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
