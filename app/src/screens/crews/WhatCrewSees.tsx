import type { HabitKind } from '@crews/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useWords } from '../../hooks/useWords';
import { Row, Rows } from '../../ui/Row';

export function WhatCrewSees({ kind }: { kind: HabitKind }) {
  const { t } = useWords();
  return (
    <Rows>
      <Row
        icon={Eye}
        title={t('crews.seesTitle')}
        detail={kind === 'break' ? t('crews.seesBreak') : t('crews.sees')}
      />
      <Row icon={EyeOff} title={t('crews.neverTitle')} detail={t('crews.never')} />
    </Rows>
  );
}
