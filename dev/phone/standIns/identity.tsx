import type { Identity } from '@crews/app/src/sync/crewPorts';
import { Button } from '@crews/app/src/ui/Button';
import { devServer } from '../devServer';
import { isSecondPhone } from '../secondPhone';
import { remembered } from '../remembered';

/** Whom Apple and Google sign in, unless that person cancels. */
export const person = remembered('person', {
  email: isSecondPhone ? 'sam@example.com' : 'robin@example.com',
  cancels: false,
});

async function signIn(provider: 'apple' | 'google', nonce?: string) {
  const { email, cancels } = person.get();
  if (cancels) return null;
  const name = email.charAt(0).toUpperCase() + email.slice(1, email.indexOf('@'));
  return { ...(await devServer.identityToken({ provider, email, nonce })), name };
}

export const identity: Identity = {
  apple: { Button, signIn: (nonce) => signIn('apple', nonce) },
  google: { Button, signIn: () => signIn('google') },
};
