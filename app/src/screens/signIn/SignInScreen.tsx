import { isProfileComplete } from '@crews/contract';
import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { signInWith } from '../../commands/account';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { EmailSignIn } from './EmailSignIn';
import { ProfileForm } from './ProfileForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const phone = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const account = useAccount();
  const [busy, run] = useTask();
  const [byEmail, setByEmail] = useState(false);
  const [suggestedName, suggestName] = useState('');
  const offered = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => phone.crews.sessions.anonymous.signInMethods(),
  });

  const complete = account !== null && isProfileComplete(account);
  useEffect(() => {
    if (complete) navigation.goBack();
  }, [complete, navigation]);

  if (account && !busy) return <ProfileForm account={account} suggestedName={suggestedName} />;

  const signIn = (provider: 'apple' | 'google') =>
    run(() =>
      attempt(
        async () => suggestName((await signInWith(phone, provider))?.name ?? ''),
        t('signIn.failed'),
      ),
    );

  function content() {
    if (offered.isPending || busy) return <Spinner />;
    if (!offered.data) {
      return (
        <EmptyState title={t('signIn.unavailable')} body={t('signIn.unavailableBody')}>
          <Button label={t('common.retry')} onPress={() => offered.refetch()} />
        </EmptyState>
      );
    }
    if (byEmail) return <EmailSignIn onOtherWay={() => setByEmail(false)} />;
    const { methods } = offered.data;
    return (
      <>
        <EmptyState title={t('signIn.heading')} body={t('signIn.body')} />
        {(['apple', 'google'] as const).map((name) => {
          const provider = phone.ports.identity[name];
          return (
            provider &&
            methods.includes(name) && (
              <provider.Button
                key={name}
                label={t(`signIn.${name}`)}
                onPress={() => signIn(name)}
              />
            )
          );
        })}
        {methods.includes('email') && (
          <Button
            tone="quiet"
            icon={Mail}
            label={t('signIn.email')}
            onPress={() => setByEmail(true)}
          />
        )}
      </>
    );
  }

  return <Screen header={<StackHeader closes title={t('signIn.title')} />}>{content()}</Screen>;
}
