import { DEFAULT_SETTINGS, type Settings } from '@crews/core';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SETTINGS } from './commands/settings';
import { PhoneContext } from './hooks/usePhone';
import { useWatched } from './hooks/useWatched';
import { WordsContext } from './hooks/useWords';
import { wordsFor, type Words } from './i18n/words';
import { Navigation } from './navigation/Navigation';
import { openPhone, type Phone } from './phone';
import type { Ports } from './ports';
import { UnreadableScreen } from './screens/unreadable/UnreadableScreen';
import { variable } from './store/watched';
import { PAPER } from './ui/palette';
import { QuestionProvider } from './ui/Question';
import { ThemeContext } from './ui/theme';
import { ToastProvider } from './ui/Toast';

/** Opens the store at once, and returns the root component. `opened` is for work with no screen. */
export function createApp(ports: Ports) {
  void preventAutoHideAsync();
  const outcome = variable<{ phone: Phone } | { error: unknown } | null>(null);
  let opening: Promise<Phone>;

  function open() {
    outcome.set(null);
    opening = openPhone(ports);
    opening.then(
      (phone) => outcome.set({ phone }),
      (error: unknown) => outcome.set({ error }),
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
      <Surroundings words={wordsFor(ports.locale)} settings={DEFAULT_SETTINGS}>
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
  const settings = useWatched(phone.store.slot(SETTINGS));
  return (
    <PhoneContext value={phone}>
      <Surroundings words={words} settings={settings}>
        <Navigation />
      </Surroundings>
    </PhoneContext>
  );
}

/** What any screen needs around it, with or without a store. */
function Surroundings({
  words,
  settings,
  children,
}: {
  words: Words;
  settings: Settings;
  children: ReactNode;
}) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.appearance === 'system' ? system : settings.appearance;
  const theme = useMemo(() => ({ scheme, colors: PAPER[scheme] }) as const, [scheme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WordsContext value={words}>
          <ThemeContext value={theme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ToastProvider>{children}</ToastProvider>
          </ThemeContext>
        </WordsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
