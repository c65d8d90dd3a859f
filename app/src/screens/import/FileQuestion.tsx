import type { Answers, Question } from '@crews/core/import/index';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Rows } from '../../ui/Row';

export function FileQuestion({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (answers: Answers) => void;
}) {
  const { t, format } = useWords();
  const options: { title: string; answers: Answers }[] =
    question.code === 'fromLoop'
      ? [
          { title: t('importing.fromLoop.yes'), answers: { fromLoop: true } },
          { title: t('importing.fromLoop.no'), answers: { fromLoop: false } },
        ]
      : question.options.map(({ answer, day }) => ({
          title: joinPhrases(
            day !== null && format.date(day, 'dated'),
            t(`importing.dateOrder.${answer}`),
          ),
          answers: { dateOrder: answer },
        }));
  const value = 'value' in question ? question.value : '';
  return (
    <>
      <EmptyState
        title={t(`importing.${question.code}.title`, { value })}
        body={t(`importing.${question.code}.body`)}
      />
      <Rows>
        {options.map(({ title, answers }) => (
          <Row key={title} title={title} onPress={() => onAnswer(answers)} />
        ))}
      </Rows>
    </>
  );
}
