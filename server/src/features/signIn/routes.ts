import {
  api,
  EMAIL_CODE,
  MINUTE_MS,
  Refusal,
  SESSION,
  type Locale,
  type SignedIn,
} from '@crews/contract';
import { lockAccounts } from '../../db/locks';
import { clientAddress } from '../../http/createHttp';
import type { Route } from '../../http/router';
import { translate } from '../../i18n/translate';
import type { Services } from '../../services';
import { editProfile, readAccount, readUser } from '../account/queries';
import { announce } from '../live/notices';
import { refreshPurchases } from '../pro/purchases';
import { issueNonce, redeemNonce } from './appleNonces';
import { issueEmailCode, redeemEmailCode } from './emailCodes';
import { accountFor, emailProof, type Proof } from './identities';

function offered<Adapter>(adapter: Adapter | undefined): Adapter {
  if (!adapter) throw new Refusal('methodNotOffered');
  return adapter;
}

function asOutage(cause: unknown): never {
  throw cause instanceof Refusal ? cause : new Refusal('signInUnavailable', {}, { cause });
}

export function signInRoutes(route: Route, services: Services): void {
  const { db, tokens, throttle, apple, google, mailer } = services;

  async function signIn(
    proof: Proof,
    { timeZone, language }: Locale,
    now: number,
  ): Promise<SignedIn> {
    const caller = await db.transaction().execute(async (tx) => {
      const userId = await accountFor(tx, proof, { timeZone, language });
      await lockAccounts(tx, [userId]);
      if ((await readUser(tx, userId)).banned) throw new Refusal('accountBanned');
      await editProfile(tx, userId, { timeZone, language }, now);
      const { id: sessionId } = await tx
        .insertInto('sessions')
        .values({ userId, expiresAt: now + SESSION.lifeMs })
        .returning('id')
        .executeTakeFirstOrThrow();
      return { userId, sessionId };
    });
    await refreshPurchases(services, caller.userId, 'stale');
    const account = await readAccount(db, caller.userId, now);
    return { account, session: await tokens.issue(caller, account.email) };
  }

  route(api.signInMethods, async () => {
    const adapters = { apple, google, email: mailer };
    return { methods: (['apple', 'google', 'email'] as const).filter((it) => adapters[it]) };
  });

  route(api.appleNonce, async ({ now }) => {
    offered(apple);
    return { nonce: await issueNonce(db, now) };
  });

  route(api.signInWithApple, async ({ input, now }) => {
    const provider = offered(apple);
    const { nonce, ...identity } = await provider.verify(input.identityToken, now).catch(asOutage);
    await redeemNonce(db, nonce, now);
    // Without the refresh token, deleting the account could not revoke it, so sign-in waits for it.
    const refreshToken = await provider
      .exchange(input.authorizationCode, identity.subject, now)
      .catch(asOutage);
    return signIn({ ...identity, method: 'apple', refreshToken }, input, now);
  });

  route(api.signInWithGoogle, async ({ input, now }) => {
    const identity = await offered(google).verify(input.identityToken, now).catch(asOutage);
    return signIn({ ...identity, method: 'google' }, input, now);
  });

  route(api.sendEmailCode, async ({ input: { email, language }, request, now }) => {
    const post = offered(mailer);
    await throttle.spend('codesPerClient', clientAddress(request));
    await throttle.spend('codesPerEmail', email);
    await throttle.spend('codesPerEmailDaily', email);
    const code = await issueEmailCode(services, email, now);
    const blanks = { code, minutes: EMAIL_CODE.lifeMs / MINUTE_MS };
    const subject = translate(language, 'signInMail.subject', blanks);
    const text = translate(language, 'signInMail.text', blanks);
    await post.send({ to: email, subject, text }).catch(asOutage);
    return {};
  });

  route(api.signInWithEmail, async ({ input, request, now }) => {
    offered(mailer);
    await throttle.spend('codeTriesPerClient', clientAddress(request));
    await redeemEmailCode(services, input.email, input.code, now);
    return signIn(emailProof(input.email), input, now);
  });

  route(api.renewSession, ({ caller, now, change }) =>
    change(async (tx) => {
      await tx
        .updateTable('sessions')
        .set({ expiresAt: now + SESSION.lifeMs })
        .where('id', '=', caller.sessionId)
        .execute();
      return tokens.issue(caller, (await readUser(tx, caller.userId)).email);
    }),
  );

  route(api.signOut, ({ caller: { userId, sessionId }, change }) =>
    change(async (tx) => {
      await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
      await announce(tx, [{ kind: 'signedOut', userId, sessionId }]);
      return {};
    }),
  );
}
