import { FREE_HABITS } from '@crews/core';
import type { ImportPreview } from '@crews/core/import/index';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { loadImporter } from '../../import/loadImporter';
import type { Offer } from '../../import/readFile';
import type { PickedFile } from '../../ports';
import { ActionNotice } from '../../ui/ActionNotice';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { GAP } from '../../ui/theme';
import { Imported } from './Imported';
import { ImportPage } from './ImportPage';
import { Progress } from './Progress';
import { ProspectCard } from './ProspectCard';
import { RemarkLine, Remarks } from './Remarks';
import { describeSource, sourceOf } from './sources';
import { useChoices } from './useChoices';

interface Props {
  file: PickedFile;
  offer: Offer;
  onAnother: () => void;
  onFinish: () => void;
  onUndone: () => void;
}

export function Preview({ file, offer, onAnother, ...afterwards }: Props) {
  const navigation = useNavigation();
  const { store, snapshots } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const { rows, coming, exceedsPlan, choose } = useChoices(offer);
  const [saved, setSaved] = useState<number | null>(null);
  const [added, setAdded] = useState<string[]>();

  async function bring() {
    setSaved(0);
    const choices = coming.map(({ choice }) => choice);
    await attempt(async () => {
      const { applyImport } = await loadImporter();
      const plan = await snapshots.before('import', () =>
        applyImport(store, offer.preview, choices, setSaved),
      );
      setAdded(plan.map(({ habit }) => habit.id));
    });
    setSaved(null);
  }

  if (added) return <Imported habitIds={added} {...afterwards} />;
  if (saved !== null) {
    return (
      <ImportPage file={file}>
        <Progress title={t('importing.saving')} fraction={saved} />
      </ImportPage>
    );
  }

  const hasNews = rows.some(({ prospect }) => prospect.hasNews);
  const count = coming.length;
  const footer = hasNews ? (
    <Button
      label={
        count > 0 ? t('importing.preview.bring', { count }) : t('importing.preview.noneChosen')
      }
      disabled={count === 0}
      onPress={bring}
    />
  ) : (
    <Button label={t('importing.chooseAnother')} onPress={onAnother} />
  );
  return (
    <ImportPage file={file} scroll={false} footer={footer}>
      <List
        data={rows}
        keyExtractor={({ prospect }) => prospect.choice.id}
        ListHeaderComponent={
          <View style={styles.top}>
            <AboutFile preview={offer.preview} />
            {!hasNews && <Notice icon={Check} text={t('importing.preview.nothingNew')} />}
            {exceedsPlan && (
              <ActionNotice
                icon={Sparkles}
                text={t('importing.preview.planFull', { count: FREE_HABITS })}
                action={t('importing.preview.seePro')}
                onPress={() => navigation.navigate('Paywall', {})}
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <ProspectCard
            {...item}
            foresee={offer.foresee}
            onToggle={() => choose(item.prospect.choice, !item.wanted)}
            onChoose={(choice) => choose(choice, true)}
          />
        )}
      />
    </ImportPage>
  );
}

function AboutFile({ preview }: { preview: ImportPreview }) {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const { habits } = preview;
  const newest = Math.max(...habits.map(({ last }) => last ?? 0));
  const done = habits.reduce((sum, { completedDays }) => sum + completedDays, 0);
  return (
    <View style={styles.about}>
      <View>
        <Text role="heading" variant="figure">
          {describeSource(words, sourceOf(preview.format))}
        </Text>
        <Text color="muted">
          {joinPhrases(
            t('importing.habits', { count: habits.length }),
            t('importing.daysDone', { count: done }),
          )}
        </Text>
      </View>
      {newest > 0 && newest < today - 2 && (
        <RemarkLine
          icon={CalendarClock}
          text={t('importing.preview.stale', { date: format.date(newest, 'dated') })}
        />
      )}
      <Remarks {...preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: GAP },
  about: { gap: GAP, paddingHorizontal: 4, paddingTop: 8, paddingBottom: 4 },
});
