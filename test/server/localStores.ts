import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { appStore } from '@crews/server/adapters/appStore';
import { googlePlay } from '@crews/server/adapters/googlePlay';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify, SignJWT } from 'jose';
import { localGoogle, pemOf, serveLocally } from './localServices';

// The real adapters against local servers that answer as the stores document. A sale's `state` is
// active, cancelled, grace, unpaid, expired or refunded, and a test changes it in place.

const APP = 'com.example.crews';
const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** A root, an intermediate and a leaf with the marks of Apple's. */
export async function certificateChain() {
  const chain = [];
  for (const mark of [null, '1.2.840.113635.100.6.2.1', '1.2.840.113635.100.6.11.1']) {
    const keys = await crypto.subtle.generateKey(ECDSA, false, ['sign', 'verify']);
    const own = { ...keys, subject: `CN=Level ${chain.length}` };
    const issuer = chain[0] ?? own;
    const certificate = await X509CertificateGenerator.create({
      subject: own.subject,
      issuer: issuer.subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2040-01-01'),
      publicKey: own.publicKey,
      signingKey: issuer.privateKey,
      signingAlgorithm: ECDSA,
      extensions: [
        new BasicConstraintsExtension(chain.length < 2),
        ...(mark ? [new Extension(mark, false, Uint8Array.of(5, 0))] : []),
      ],
    });
    chain.unshift({ ...own, der: Buffer.from(certificate.rawData) });
  }
  const x5c = chain.map(({ der }) => der.toString('base64'));
  const sign = (payload) =>
    new SignJWT({ ...payload, signedDate: Date.parse('2027-01-01') })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(chain[0].privateKey);
  return { root: chain[2].der, sign };
}

async function localAppStore() {
  const [apple, forger] = [await certificateChain(), await certificateChain()];
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const shop = { down: false };
  const sales = new Map();

  const transactionOf = ({ id, productId, state, until, app = APP, environment }) => ({
    originalTransactionId: id,
    transactionId: String(randomInt(2 ** 40)),
    bundleId: app,
    environment,
    productId,
    expiresDate: state === 'grace' ? 1 : until,
    revocationDate: state === 'refunded' ? 1 : undefined,
  });

  const { origin } = await serveLocally(async ({ url, headers }) => {
    if (shop.down) return [500, { errorCode: 5000001 }];
    await jwtVerify(headers.authorization.slice(7), publicKey, { audience: 'appstoreconnect-v1' });
    const [, environment, shelf, id] = /^\/(\w+)\/inApps\/v1\/(\w+)\/(\d+)$/.exec(url);
    const sale = sales.get(id);
    if (sale?.environment !== environment) return [404, { errorCode: 4040010 }];
    const signedTransactionInfo = await apple.sign(transactionOf(sale));
    if (shelf === 'transactions') return [200, { signedTransactionInfo }];
    const signedRenewalInfo = await apple.sign({
      environment,
      autoRenewStatus: Number(sale.state !== 'cancelled'),
      gracePeriodExpiresDate: sale.state === 'grace' ? sale.until : undefined,
    });
    const status = { active: 1, cancelled: 1, expired: 2, unpaid: 3, grace: 4, refunded: 5 }[
      sale.state
    ];
    const latest = { originalTransactionId: id, status, signedTransactionInfo, signedRenewalInfo };
    return [200, { environment, bundleId: APP, data: [{ lastTransactions: [latest] }] }];
  });

  class LocalClient extends AppStoreServerAPIClient {
    constructor(...settings) {
      super(...settings);
      this.local = `${origin}/${settings.at(-1)}`;
    }
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(this.local + path, { method, body, headers });
    }
  }
  const settings = {
    APPLE_BUNDLE_ID: APP,
    APP_STORE_APP_ID: 1234,
    APP_STORE_ISSUER_ID: 'ISSUER',
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_PRIVATE_KEY: pemOf(privateKey),
    APP_STORE_ROOT_CERTIFICATES: [apple.root],
  };
  return Object.assign(shop, {
    adapter: appStore(settings, LocalClient),
    sell(fields) {
      const sale = { id: String(randomInt(2 ** 40)), environment: 'Production', ...fields };
      return sales.set(sale.id, sale).get(sale.id);
    },
    /** Different each time, and from before any refund. */
    tokenOf: (sale) =>
      (sale.forged ? forger : apple).sign(transactionOf({ ...sale, state: 'active' })),
  });
}

async function localPlay() {
  const shop = { down: false };
  const sales = new Map();
  const STATES = {
    active: 'ACTIVE',
    cancelled: 'CANCELED',
    grace: 'IN_GRACE_PERIOD',
    unpaid: 'ON_HOLD',
  };
  const PATH =
    /^androidpublisher.googleapis.com\/androidpublisher\/v3\/applications\/(.+)\/purchases\/(.+)\/tokens\/(.+)$/;

  const google = await localGoogle('androidpublisher', (url) => {
    if (shop.down) return [503, { error: { code: 503 } }];
    const [, app, shelf, token] = PATH.exec(url);
    const sale = sales.get(token);
    if (!sale || sale.forged || app !== (sale.app ?? APP)) return [400, { error: { code: 400 } }];
    const { productId, state, until, replaces } = sale;
    if (shelf !== 'subscriptionsv2') {
      return [200, { productId, purchaseState: { active: 0, refunded: 1, unpaid: 2 }[state] }];
    }
    const autoRenewingPlan = state === 'cancelled' ? {} : { autoRenewEnabled: true };
    const lineItems = [{ productId, expiryTime: new Date(until).toISOString(), autoRenewingPlan }];
    const subscriptionState = `SUBSCRIPTION_STATE_${STATES[state] ?? 'EXPIRED'}`;
    return [200, { subscriptionState, lineItems, linkedPurchaseToken: replaces }];
  });
  const settings = { ANDROID_PACKAGE: APP, PLAY_SERVICE_ACCOUNT: google.account };
  return Object.assign(shop, {
    adapter: googlePlay(settings, google.transport),
    sell(fields) {
      const sale = { id: `play.${randomUUID()}`, ...fields };
      return sales.set(sale.id, sale).get(sale.id);
    },
    tokenOf: (sale) => sale.id,
  });
}

export const LOCAL_STORES = { ios: localAppStore, android: localPlay };
