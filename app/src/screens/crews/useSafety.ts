import { REPORT_REASONS, type ReportTarget } from '@crews/contract';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import type { Person } from '../../sync/effects';
import { useAsk, useConfirm } from '../../ui/Question';

/** Reporting and blocking, each with its question. They resolve to whether the user went through. */
export function useSafety() {
  const { t } = useWords();
  const act = useAct();
  const ask = useAsk();
  const agrees = useConfirm();

  async function report(crewId: string, target: ReportTarget, { name }: Person) {
    const reason = await ask({
      title: t(`report.${target.kind}`, { name }),
      body: t('report.why'),
      answers: REPORT_REASONS.map((value) => ({
        value,
        label: t(`report.reasons.${value}`),
        tone: 'quiet',
      })),
    });
    const done = target.kind === 'member' ? t('report.done') : t('report.doneAndHidden');
    return reason !== null && act({ name: 'report', input: { crewId, ...target, reason } }, done);
  }

  async function block(person: Person) {
    const { name } = person;
    if (!(await agrees(t('block.title', { name }), t('block.body'), t('block.confirm'))))
      return false;
    return act({ name: 'block', input: { ...person, crewId: null } }, t('block.done', { name }));
  }

  return {
    report,
    block,
    unblock: (person: Person) =>
      act(
        { name: 'unblock', input: { ...person, crewId: null } },
        t('block.unblocked', { name: person.name }),
      ),

    /** Offers both, for what someone else has posted. */
    async reportOrBlock(title: string, crewId: string, target: ReportTarget, author: Person) {
      const { name } = author;
      const choice = await ask({
        title,
        answers: [
          { value: 'report', label: t(`report.${target.kind}`, { name }), tone: 'quiet' },
          { value: 'block', label: t('block.action', { name }), tone: 'danger' },
        ],
      });
      return (
        choice !== null && (choice === 'block' ? block(author) : report(crewId, target, author))
      );
    },
  };
}
