import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Rows } from '../../ui/Row';
import { FileQuestion } from './FileQuestion';
import { ImportPage } from './ImportPage';
import { Preview } from './Preview';
import { Progress } from './Progress';
import { Refused } from './Refused';
import { describeSource, SOURCES } from './sources';
import { useReading } from './useReading';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const words = useWords();
  const { t } = words;
  const { reading, choose, answer, startOver } = useReading();
  const finish = () => navigation.popTo('Tabs', { screen: 'Today' });

  if (!reading) {
    return (
      <ImportPage footer={<Button label={t('importing.choose')} onPress={choose} />}>
        <EmptyState title={t('importing.introTitle')} body={t('importing.introBody')} />
        <Section title={t('importing.whereTitle')}>
          <Rows>
            {SOURCES.map((source) => (
              <Row
                key={source}
                title={describeSource(words, source)}
                detail={t(`importing.where.${source}`)}
              />
            ))}
          </Rows>
        </Section>
      </ImportPage>
    );
  }

  const { file } = reading;
  const ways = { onAnother: choose, onFinish: finish };
  if ('refusal' in reading) return <Refused file={file} refusal={reading.refusal} {...ways} />;
  if ('offer' in reading)
    return <Preview file={file} offer={reading.offer} onUndone={startOver} {...ways} />;
  return (
    <ImportPage
      file={file}
      footer={<Button tone="quiet" label={t('common.cancel')} onPress={startOver} />}
    >
      {'question' in reading ? (
        <FileQuestion question={reading.question} onAnswer={answer} />
      ) : (
        <Progress title={t('importing.reading')} fraction={reading.fraction} />
      )}
    </ImportPage>
  );
}
