import type { ComponentProps } from 'react';
import { useWords } from '../../hooks/useWords';
import type { PickedFile } from '../../ports';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

/** The frame of each step of an import. */
export function ImportPage({
  file,
  ...screen
}: Omit<ComponentProps<typeof Screen>, 'header'> & { file?: PickedFile }) {
  const { t } = useWords();
  return (
    <Screen
      {...screen}
      header={<StackHeader title={t('importing.title')} subtitle={file?.name} />}
    />
  );
}
