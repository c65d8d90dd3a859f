import { JWT } from 'google-auth-library';
import type { ServiceAccount } from '../config';

const TIMEOUT_MS = 10_000;

/** Calls one of Google's APIs as a service account. Any status is an answer, for the caller to judge. */
export function googleApi(account: ServiceAccount, scope: string, transport: typeof fetch) {
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: `https://www.googleapis.com/auth/${scope}`,
    transporterOptions: { fetchImplementation: transport, timeout: TIMEOUT_MS },
  });
  return (url: string, data?: object) =>
    client.request<unknown>({
      url,
      method: data ? 'POST' : 'GET',
      data,
      validateStatus: () => true,
    });
}
