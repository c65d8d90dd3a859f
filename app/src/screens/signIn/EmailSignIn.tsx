import { EMAIL_CODE, emailCodeSchema, emailSchema } from '@crews/contract';
import { toAscii } from '@crews/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { sendEmailCode, signInWithCode } from '../../commands/account';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';

export function EmailSignIn({ onOtherWay }: { onOtherWay: () => void }) {
  const phone = usePhone();
  const words = useWords();
  const { t } = words;
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const send = useMutation({
    mutationFn: async () => sendEmailCode(phone, emailSchema.parse(email)),
  });
  const verify = useMutation({
    mutationFn: async () =>
      signInWithCode(
        phone,
        emailSchema.parse(email),
        emailCodeSchema.parse(toAscii(code).replace(/ /g, '')),
      ),
  });

  if (!send.isSuccess) {
    return (
      <>
        <Card>
          <Field
            autoFocus
            label={t('signIn.emailField')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={() => send.mutate()}
            error={
              send.error ? describeError(words, send.error, t('signIn.emailInvalid')) : undefined
            }
          />
        </Card>
        <Button label={t('signIn.sendCode')} busy={send.isPending} onPress={() => send.mutate()} />
        <Button tone="plain" label={t('signIn.otherWay')} onPress={onOtherWay} />
      </>
    );
  }

  function startOver() {
    setCode('');
    verify.reset();
    send.reset();
  }

  return (
    <>
      <Card key="code">
        <Text color="muted">{t('signIn.codeSent', { email: email.trim() })}</Text>
        <Field
          autoFocus
          label={t('signIn.codeField')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => verify.mutate()}
          error={
            verify.error
              ? describeError(
                  words,
                  verify.error,
                  t('signIn.codeInvalid', { digits: EMAIL_CODE.digits }),
                )
              : undefined
          }
        />
      </Card>
      <Button label={t('signIn.title')} busy={verify.isPending} onPress={() => verify.mutate()} />
      <Button tone="plain" label={t('signIn.newCode')} onPress={startOver} />
    </>
  );
}
