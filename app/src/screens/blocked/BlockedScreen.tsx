import { useBlocked } from '../../hooks/useCrews';
import { useWords } from '../../hooks/useWords';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { OfflineNotice } from '../crews/CrewNotices';
import { PersonRow } from '../crews/PersonRow';
import { useSafety } from '../crews/useSafety';

export function BlockedScreen() {
  const { t } = useWords();
  const { unblock } = useSafety();
  const people = useBlocked();
  return (
    <Screen header={<StackHeader title={t('block.list')} />}>
      <OfflineNotice />
      {people.length === 0 ? (
        <EmptyState title={t('block.emptyTitle')} body={t('block.emptyBody')} />
      ) : (
        <Rows>
          {people.map((person) => (
            <PersonRow
              key={person.userId}
              person={person}
              label={t('block.unblock')}
              spokenLabel={t('block.unblockName', { name: person.name })}
              onPress={() => unblock(person)}
            />
          ))}
        </Rows>
      )}
    </Screen>
  );
}
