import { countSchema } from '@crews/core';
import { MAX_TIMED_MINUTES } from '@crews/core/timer';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { describeInvalid } from '../../i18n/describeError';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';

const minutesSchema = countSchema.positive('countZero');

interface Props {
  /** Why the user is being asked. */
  body?: string;
  suggested: number | null;
  onAdd: (minutes: number) => void;
  onClose: () => void;
}

export function CorrectionSheet({ body, suggested, onAdd, onClose }: Props) {
  const words = useWords();
  const { t, format } = words;
  const [typed, setTyped] = useState(format.countField(suggested));
  const [tried, setTried] = useState(false);
  const minutes = format.readCount(typed) ?? NaN;
  const error =
    minutes > MAX_TIMED_MINUTES
      ? t('invalid.countTooLarge', { max: MAX_TIMED_MINUTES })
      : describeInvalid(words, minutesSchema.safeParse(minutes).error?.issues[0]?.message);

  function add() {
    setTried(true);
    if (error) return;
    onClose();
    onAdd(minutes);
  }

  return (
    <Sheet title={t('timer.correctTitle')} body={body} onClose={onClose}>
      <Field
        label={t('timer.minutes')}
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        error={tried ? error : undefined}
      />
      <Button label={t('timer.addMinutes')} onPress={add} />
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
