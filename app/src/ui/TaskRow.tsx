import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTask } from '../hooks/useTask';
import { useWords } from '../hooks/useWords';
import { Row } from './Row';
import { useTheme } from './theme';

/** A row whose action takes a while. It spins meanwhile, and cannot be started twice. */
export function TaskRow({
  task,
  ...row
}: ComponentProps<typeof Row> & { task: () => Promise<unknown> }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const [busy, run] = useTask();
  return (
    <Row
      {...row}
      disabled={busy || row.disabled}
      trailing={
        busy ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.ink} />
        ) : (
          row.trailing
        )
      }
      onPress={() => run(task)}
    />
  );
}
