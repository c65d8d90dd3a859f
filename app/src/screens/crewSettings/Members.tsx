import type { Board } from '@crews/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAct } from '../../hooks/useAct';
import { useAccount, usePending } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { useConfirm } from '../../ui/Question';
import { Row, Rows } from '../../ui/Row';
import { PersonRow } from '../crews/PersonRow';

export function Members({ board }: { board: Board }) {
  const { t } = useWords();
  const act = useAct();
  const agrees = useConfirm();
  const me = useAccount()?.id;
  const { id: crewId, adminId } = board.crew;

  async function remove(userId: string, name: string) {
    if (
      await agrees(
        t('crewSettings.removeTitle', { name }),
        t('crewSettings.removeBody'),
        t('crewSettings.remove'),
      )
    ) {
      await act({ name: 'removeMember', input: { crewId, userId } });
    }
  }

  return (
    <>
      <Section title={t('join.members', { count: board.members.length })}>
        <Rows>
          {board.members.map(({ userId, name, color }) => (
            <Row
              key={userId}
              title={name}
              detail={joinPhrases(
                userId === me && t('board.me'),
                userId === adminId && t('crewSettings.admin'),
              )}
              leading={<Avatar name={name} color={color} />}
              trailing={
                adminId === me &&
                userId !== me && (
                  <Button
                    small
                    tone="quiet"
                    label={t('crewSettings.remove')}
                    spokenLabel={t('crewSettings.removeName', { name })}
                    onPress={() => remove(userId, name)}
                  />
                )
              }
            />
          ))}
        </Rows>
      </Section>
      {adminId === me && <Removed crewId={crewId} readAt={board.readAt} />}
    </>
  );
}

function Removed({ crewId, readAt }: { crewId: string; readAt: number }) {
  const { crews } = usePhone();
  const { t } = useWords();
  const act = useAct();
  const pending = usePending(crewId);
  const { data } = useQuery({
    queryKey: ['removedMembers', crewId, readAt],
    queryFn: () => crews.asAccount(({ client }) => client.removedMembers({ crewId })),
    placeholderData: keepPreviousData,
  });
  const people = data?.people.filter(
    ({ userId }) =>
      !pending.some(({ name, input }) => name === 'allowBack' && input.userId === userId),
  );
  if (!people?.length) return null;
  return (
    <Section title={t('crewSettings.removed')} note={t('crewSettings.removedNote')}>
      <Rows>
        {people.map((person) => (
          <PersonRow
            key={person.userId}
            person={person}
            label={t('crewSettings.allowBack')}
            spokenLabel={t('crewSettings.allowBackName', { name: person.name })}
            onPress={() => act({ name: 'allowBack', input: { crewId, userId: person.userId } })}
          />
        ))}
      </Rows>
    </Section>
  );
}
