import type { api, Input } from '@crews/contract';
import type { Phone } from '../phone';
import { dropQueued } from '../sync/outbox';
import { ACCOUNT, LINKS, UNSENT_PHOTOS } from '../sync/records';
import { localeOf } from '../sync/rounds';
import { unlink } from '../sync/unlink';

/** Resolves to null when the user cancels, and otherwise to the name that the provider suggests. */
export async function signInWith(
  phone: Phone,
  provider: 'apple' | 'google',
): Promise<{ name: string | null } | null> {
  const { apple, google } = phone.ports.identity;
  const { anonymous, begin } = phone.crews.sessions;
  if (provider === 'apple') {
    const proof = await apple?.signIn((await anonymous.appleNonce()).nonce);
    if (proof) await begin(await anonymous.signInWithApple({ ...proof, ...localeOf(phone) }));
    return proof ?? null;
  }
  const proof = await google.signIn();
  if (proof) await begin(await anonymous.signInWithGoogle({ ...proof, ...localeOf(phone) }));
  return proof;
}

export async function sendEmailCode(phone: Phone, email: string): Promise<void> {
  await phone.crews.sessions.anonymous.sendEmailCode({ email, ...localeOf(phone) });
}

export async function signInWithCode(phone: Phone, email: string, code: string): Promise<void> {
  const { anonymous, begin } = phone.crews.sessions;
  await begin(await anonymous.signInWithEmail({ email, code, ...localeOf(phone) }));
}

export function editProfile(
  { crews }: Phone,
  changes: Input<typeof api.editProfile>,
): Promise<void> {
  return crews.inTurn(async ({ client, write }) => {
    const account = await client.editProfile(changes);
    await write((tx) => tx.putSlot(ACCOUNT, account));
  });
}

/** Works offline. The server hears of it when it can be reached. */
export async function signOut({ crews }: Phone): Promise<void> {
  await crews.sessions.end();
  void crews.sync();
}

/** Erases the person on the server. Their habits stay on the phone, as solo habits. */
export function deleteAccount({ crews, store }: Phone): Promise<void> {
  return crews.inTurn(async ({ client, userId, token }) => {
    await client.deleteAccount();
    await store.write((tx) => {
      for (const [crewId, link] of tx.records(LINKS))
        if (link.userId === userId) unlink(tx, crewId);
      dropQueued(tx, (queued) => queued.userId === userId);
      for (const [photoId, unsent] of tx.records(UNSENT_PHOTOS))
        if (unsent.userId === userId) tx.deleteRecord(UNSENT_PHOTOS, photoId);
    });
    await crews.sessions.forget(token);
  });
}
