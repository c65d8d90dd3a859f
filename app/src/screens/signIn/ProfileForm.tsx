import { displayNameSchema, MAX_DISPLAY_NAME, type Account } from '@crews/contract';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { editProfile } from '../../commands/account';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { describeInvalid } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColorPicker } from '../../ui/ColorPicker';
import { Field, FieldError } from '../../ui/Field';
import { StackHeader } from '../../ui/Header';
import { Row, Rows, SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { CrewGone } from '../crews/CrewGone';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const account = useAccount();
  return account ? <ProfileForm account={account} onSaved={navigation.goBack} /> : <CrewGone />;
}

/** A display name and a colour and, the first time, the terms. */
export function ProfileForm({
  account,
  suggestedName = '',
  onSaved,
}: {
  account: Account;
  suggestedName?: string;
  onSaved?: () => void;
}) {
  const phone = usePhone();
  const words = useWords();
  const { t } = words;
  const attempt = useAttempt();
  const [busy, run] = useTask();
  const [name, setName] = useState(account.name ?? suggestedName);
  const [color, setColor] = useState(account.color);
  const [asksForTerms] = useState(account.termsAcceptedAt === null);
  const [accepted, setAccepted] = useState(!asksForTerms);
  const [tried, setTried] = useState(false);
  const checked = displayNameSchema.safeParse(name);

  async function save() {
    setTried(true);
    if (!checked.success || !accepted) return;
    const changes = { name: checked.data, color, acceptTerms: asksForTerms || undefined };
    if (await run(() => attempt(() => editProfile(phone, changes)))) onSaved?.();
  }

  const read = (page: string) => () =>
    attempt(() => Linking.openURL(`${phone.ports.serverUrl}/${page}`), t('errors.notRead'));

  return (
    <Screen
      header={<StackHeader closes title={t('profile.title')} subtitle={t('profile.subtitle')} />}
      footer={
        <Button
          label={asksForTerms ? t('profile.continue') : t('common.save')}
          busy={busy}
          onPress={save}
        />
      }
    >
      <View style={styles.avatar}>
        <Avatar name={name} color={color} size={88} />
      </View>
      <Card>
        <Field
          label={t('profile.name')}
          autoComplete="given-name"
          value={name}
          onChangeText={setName}
          error={
            tried
              ? describeInvalid(words, checked.error?.issues[0]?.message, MAX_DISPLAY_NAME)
              : undefined
          }
        />
        <ColorPicker value={color} onChange={setColor} />
      </Card>
      {asksForTerms && (
        <Rows>
          <Row title={t('profile.terms')} onPress={read('terms')} />
          <Row title={t('profile.privacy')} onPress={read('privacy')} />
          <SwitchRow
            title={t('profile.accept')}
            detail={t('profile.acceptDetail')}
            value={accepted}
            onChange={setAccepted}
          />
        </Rows>
      )}
      {tried && !accepted && <FieldError error={t('profile.mustAccept')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', padding: 14 } });
