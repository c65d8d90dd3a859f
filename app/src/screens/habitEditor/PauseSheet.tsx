import { useState } from 'react';
import { pauseHabits } from '../../commands/habits';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/Choices';
import { DateField } from '../../ui/DateField';
import { FieldError } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';

export function PauseSheet({
  title,
  habitIds,
  onClose,
}: {
  title: string;
  habitIds: string[];
  onClose: () => void;
}) {
  const { store } = usePhone();
  const { t } = useWords();
  const today = useToday();
  const attempt = useAttempt();
  const [dated, setDated] = useState(false);
  const [until, setUntil] = useState(today + 6);
  const inPast = dated && until < today;

  async function pause() {
    onClose();
    await attempt(() => pauseHabits(store, habitIds, dated ? until : null));
  }

  return (
    <Sheet title={title} body={t('pause.detail')} onClose={onClose}>
      <Segmented
        label={t('pause.howLong')}
        value={dated}
        onChange={setDated}
        options={[
          { value: false, label: t('pause.openEnded') },
          { value: true, label: t('pause.untilDate') },
        ]}
      />
      {dated && (
        <DateField label={t('pause.lastDay')} value={until} earliest={today} onChange={setUntil} />
      )}
      {inPast && <FieldError error={t('refusal.endInPast')} />}
      <Button label={t('pause.confirm')} disabled={inPast} onPress={pause} />
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
