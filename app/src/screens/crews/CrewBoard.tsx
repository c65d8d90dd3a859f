import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useAccount, useBoard, usePending } from '../../hooks/useCrews';
import { useHabits, useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { habitOfCrew } from '../../sync/records';
import { Section } from '../../ui/Card';
import { Column, Columns } from '../../ui/Columns';
import { Row, Rows } from '../../ui/Row';
import { Spinner } from '../../ui/Spinner';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { NudgeNotice } from './NudgeNotice';
import { OwnDay } from './OwnDay';
import { PhotoStrip } from './PhotoStrip';

export function CrewBoard({ crewId }: { crewId: string }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const me = useAccount()?.id;
  const board = useBoard(crewId);
  const pending = usePending(crewId);
  const tracked = useTracked(habitOfCrew(useHabits(), crewId)?.id ?? '');
  const [opened, setOpened] = useState<string>();
  const rows = board?.rows ?? [];
  const own = rows.filter(({ member }) => member.userId === me);
  const openedRow = rows.find(({ member }) => member.userId === opened);

  return (
    <Columns>
      <Column>
        <NudgeNotice crewId={crewId} />
        {tracked && (
          <OwnDay
            tracked={tracked}
            rows={rows}
            pending={pending.some(({ name }) => name === 'mark')}
          />
        )}
        {board && <PhotoStrip crew={board.crew} rows={rows} />}
      </Column>
      <Column>
        {board ? (
          <Section title={t('board.members')}>
            <Rows>
              {[...rows.filter((row) => !own.includes(row)), ...own].map((row) => (
                <MemberRow
                  key={row.member.userId}
                  crew={board.crew}
                  row={row}
                  pending={pending.some(
                    ({ input }) => 'to' in input && input.to === row.member.userId,
                  )}
                  onOpen={() => setOpened(row.member.userId)}
                />
              ))}
              {rows.length === 1 && (
                <Row
                  icon={UserPlus}
                  title={t('board.inviteFirst')}
                  onPress={() => navigation.navigate('Invite', { crewId })}
                />
              )}
            </Rows>
          </Section>
        ) : (
          <Spinner />
        )}
      </Column>
      {board && openedRow && (
        <MemberSheet board={board} row={openedRow} onClose={() => setOpened(undefined)} />
      )}
    </Columns>
  );
}
