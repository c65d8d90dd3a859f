import { inviteCodeSchema, Refusal } from '@crews/contract';
import { useQuery } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import { withoutIsolates } from '../../i18n/direction';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { Invitation } from './Invitation';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { anonymous } = usePhone().crews.sessions;
  const words = useWords();
  const { t } = words;
  const given = route.params.code;
  const [typed, setTyped] = useState(given ?? '');
  // People paste the whole link as often as the code.
  const code = inviteCodeSchema.safeParse(given?.replace(/^[^]*\/join\/([\w-]+)[^]*$/, '$1')).data;
  const preview = useQuery({
    queryKey: ['invite', given],
    enabled: given !== undefined,
    queryFn: () =>
      code ? anonymous.previewInvite({ code }) : Promise.reject(new Refusal('inviteNotFound')),
  });

  if (code && preview.data)
    return (
      <Invitation
        key={code}
        code={code}
        preview={preview.data}
        onOutdated={() => preview.refetch()}
      />
    );

  const find = () => (typed === given ? preview.refetch() : navigation.setParams({ code: typed }));
  return (
    <Screen header={<StackHeader title={t('crews.join')} />}>
      {preview.isFetching ? (
        <Spinner />
      ) : (
        <>
          <Card>
            <Text color="muted">{t('join.ask')}</Text>
            <Field
              label={t('invite.code')}
              autoCapitalize="characters"
              autoCorrect={false}
              value={typed}
              onChangeText={(text) => setTyped(withoutIsolates(text))}
              onSubmitEditing={find}
              error={preview.error ? describeError(words, preview.error) : undefined}
            />
          </Card>
          <Button label={t('join.find')} onPress={find} />
          <Button
            tone="quiet"
            icon={ScanLine}
            label={t('scan.title')}
            onPress={() => navigation.navigate('Scan')}
          />
        </>
      )}
    </Screen>
  );
}
