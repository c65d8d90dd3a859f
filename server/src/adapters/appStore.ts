import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { productSchema, Refusal } from '@crews/contract';
import type { AppStoreSettings } from '../config';
import type { Sale, Store, Term } from '../ports';

const UNKNOWN_TRANSACTION: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

function storeIn(
  environment: Environment,
  settings: AppStoreSettings,
  Client: typeof AppStoreServerAPIClient,
) {
  const { APPLE_BUNDLE_ID: bundleId, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID } = settings;
  const key = settings.APP_STORE_PRIVATE_KEY;
  const client = new Client(key, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, bundleId, environment);
  const verifier = new SignedDataVerifier(
    settings.APP_STORE_ROOT_CERTIFICATES,
    // No online checks: a phone's proof may be years old, and only names what Apple is then asked.
    false,
    environment,
    bundleId,
    settings.APP_STORE_APP_ID,
  );
  const prefix = `${environment}:`;

  async function read(signed = '') {
    const transaction = await verifier.verifyAndDecodeTransaction(signed);
    return { ...transaction, productId: productSchema.safeParse(transaction.productId).data };
  }

  async function lifetimeTerm(id: string): Promise<Term | null> {
    const { signedTransactionInfo } = await client.getTransactionInfo(id);
    const { productId, revocationDate } = await read(signedTransactionInfo);
    if (productId !== 'pro_lifetime' || revocationDate) return null;
    return { paid: { productId, until: null, renews: false } };
  }

  async function subscriptionTerm(id: string): Promise<Term | null> {
    const { data = [] } = await client.getAllSubscriptionStatuses(id);
    const latest = data
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (latest?.status !== Status.ACTIVE && latest?.status !== Status.BILLING_GRACE_PERIOD) {
      return null;
    }
    const { productId, expiresDate = 0, revocationDate } = await read(latest.signedTransactionInfo);
    if (!productId || revocationDate) return null;
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '');
    const until = Math.max(expiresDate, renewal.gracePeriodExpiresDate ?? 0);
    return { paid: { productId, until, renews: renewal.autoRenewStatus === AutoRenewStatus.ON } };
  }

  return {
    owns: ({ reference }: Sale) => reference.startsWith(prefix),

    async saleOf(token: string): Promise<Sale> {
      const { productId, originalTransactionId } = await read(token);
      if (!productId || !originalTransactionId) throw new Refusal('purchaseInvalid');
      return { productId, reference: prefix + originalTransactionId };
    },

    termOf({ productId, reference }: Sale) {
      const id = reference.slice(prefix.length);
      return productId === 'pro_lifetime' ? lifetimeTerm(id) : subscriptionTerm(id);
    },
  };
}

export function appStore(settings: AppStoreSettings, Client = AppStoreServerAPIClient): Store {
  // Apple's reviewers buy in the sandbox. The library's other environments check no signature.
  const production = storeIn(Environment.PRODUCTION, settings, Client);
  const sandbox = storeIn(Environment.SANDBOX, settings, Client);
  return {
    saleOf: ({ token }) =>
      production
        .saleOf(token)
        .catch(() => sandbox.saleOf(token))
        .catch((cause: unknown) => Promise.reject(new Refusal('purchaseInvalid', {}, { cause }))),

    termOf: (sale) =>
      (sandbox.owns(sale) ? sandbox : production).termOf(sale).catch((error: unknown) => {
        const isUnknown =
          error instanceof APIException && UNKNOWN_TRANSACTION.includes(error.apiError);
        return isUnknown ? null : Promise.reject(error);
      }),
  };
}
