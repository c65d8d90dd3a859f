import { closureOf } from '@crews/core';
import { noteSearch } from '@crews/core/insights/notes';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useToday, useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button, IconButton } from '../../ui/Button';
import { SectionTitle } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Input } from '../../ui/Field';
import { StackHeader } from '../../ui/Header';
import { Screen, SCREEN_CONTENT } from '../../ui/Screen';
import { GUTTER, RADIUS, TOUCH, useTheme } from '../../ui/theme';
import { HabitGone } from '../HabitGone';
import { NotRead } from '../insights/NotRead';
import { useEntries } from '../insights/useEntries';
import { NoteCard } from './NoteCard';

export function NotesScreen({ navigation, route }: ScreenProps<'Notes'>) {
  const { t } = useWords();
  const today = useToday();
  const { habitId } = route.params;
  const tracked = useTracked(habitId);
  const reading = useEntries([habitId]);
  const entries = reading.entries?.[habitId];
  const search = useMemo(() => noteSearch(entries ?? []), [entries]);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const notes = useMemo(() => search(query), [search, query]);
  if (!tracked) return <HabitGone />;

  const header = <StackHeader title={t('notes.title')} subtitle={tracked.habit.name} />;
  if (search('').length === 0) {
    return (
      <Screen header={header}>
        {entries ? (
          <EmptyState title={t('notes.emptyTitle')} body={t('notes.emptyBody')}>
            {!closureOf(tracked.habit, today, today) && (
              <Button
                label={t('notes.write')}
                onPress={() => navigation.navigate('HabitDay', { habitId, day: today })}
              />
            )}
          </EmptyState>
        ) : (
          <NotRead {...reading} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} scroll={false}>
      <SearchField value={typed} onChange={setTyped} />
      <FlatList
        data={notes}
        keyExtractor={({ date }) => String(date)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT}
        ListHeaderComponent={
          <View aria-live="polite">
            <SectionTitle>{t('notes.count', { count: notes.length })}</SectionTitle>
          </View>
        }
        ListEmptyComponent={
          <EmptyState title={t('notes.noMatchTitle')} body={t('notes.noMatchBody')} />
        }
        renderItem={({ item }) => (
          <NoteCard tracked={tracked} entry={item} today={today} query={query} />
        )}
      />
    </Screen>
  );
}

function SearchField({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <View style={styles.search}>
      <Input
        label={t('notes.search')}
        placeholder={t('notes.search')}
        enterKeyHint="search"
        maxFontSizeMultiplier={value ? undefined : 1.2}
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { backgroundColor: colors.track }]}
      />
      <View style={styles.lens}>
        <Search size={18} color={colors.muted} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton tone="plain" icon={X} label={t('notes.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginVertical: 6, justifyContent: 'center' },
  input: { minHeight: 48, paddingHorizontal: TOUCH, borderRadius: RADIUS.control },
  lens: { position: 'absolute', start: 15, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 2 },
});
