import { api } from './api';
import type { Endpoint, Input, Reply } from './endpoint';
import { Refusal, refusalSchema, Unreachable, validOrRefused } from './errors';

export interface ClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, 'ok' | 'text'>>;
  /** Asked before each request that needs a session. Public requests never carry one. */
  token: () => string | null | Promise<string | null>;
  /** For the whole exchange, the reply's body included. */
  timeoutMs?: number;
}

/** A method for each endpoint. It rejects with a `Refusal` or with `Unreachable`. */
export type ClientOf<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: (
    input: unknown extends Input<Endpoints[Name]> ? void : Input<Endpoints[Name]>,
  ) => Promise<Reply<Endpoints[Name]>>;
};

export type Client = ClientOf<typeof api>;

const DEFAULT_TIMEOUT_MS = 15_000;

export function createClient(options: ClientOptions): Client {
  return clientOf(api, options);
}

export function clientOf<Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
  options: ClientOptions,
): ClientOf<Endpoints> {
  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input: Record<string, unknown>) => call(endpoint, input, options),
  ]);
  return Object.fromEntries(methods) as ClientOf<Endpoints>;
}

async function call(endpoint: Endpoint, input: Record<string, unknown>, options: ClientOptions) {
  // Encoding drops every field that the contract does not name, such as an entry's note.
  const params = endpoint.params && validOrRefused(endpoint.params.safeEncode(input));
  const body = endpoint.body && JSON.stringify(validOrRefused(endpoint.body.safeEncode(input)));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const headers: Record<string, string> = body ? { 'content-type': 'application/json' } : {};
  if (endpoint.access !== 'public') {
    const token = await options.token();
    if (token === null) throw new Refusal('unauthenticated');
    headers.authorization = `Bearer ${token}`;
  }

  const { ok, text } = await exchange(path, { method: endpoint.method, headers, body }, options);
  if (ok) return read(endpoint.reply, text);
  const { code, ...details } = read(refusalSchema, text);
  throw new Refusal(code, details);
}

async function exchange(path: string, init: RequestInit, options: ClientOptions) {
  // Taken out of the object, since a browser's fetch refuses to be called as another's method.
  const { baseUrl, fetch, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const url = baseUrl.replace(/\/$/, '') + path;
    const response = await fetch(url, { ...init, signal: deadline.signal });
    return { ok: response.ok, text: await response.text() };
  } catch {
    throw new Unreachable(deadline.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}

function read<Value>(schema: { parse(json: unknown): Value }, text: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Unreachable('foreignReply');
  }
}
