import { api } from './api';
import { jpegSchema, type Endpoint, type Input, type Reply } from './endpoint';
import { Refusal, refusalSchema, Unreachable, validOrRefused } from './errors';
import { startsAsJpeg } from './features/photos';
import { PHOTO } from './limits';

export interface ClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, 'ok' | 'text' | 'arrayBuffer'>>;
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

/** All of a request but its body, for a transport other than `fetch`, such as a native upload. */
export async function requestOf<E extends Endpoint>(
  endpoint: E,
  input: Omit<Input<E>, 'jpeg'>,
  options: Pick<ClientOptions, 'baseUrl' | 'token'>,
) {
  const params = endpoint.params && validOrRefused(endpoint.params.safeEncode(input));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const headers: Record<string, string> = {};
  if (endpoint.body) headers['content-type'] = 'application/json';
  if (endpoint.takesJpeg) headers['content-type'] = 'image/jpeg';
  if (endpoint.access !== 'public') {
    const token = await options.token();
    if (token === null) throw new Refusal('unauthenticated');
    headers.authorization = `Bearer ${token}`;
  }
  return { url: options.baseUrl.replace(/\/$/, '') + path, method: endpoint.method, headers };
}

/** Reads a JSON reply, or throws the refusal that it holds. */
export function replyOf<E extends Endpoint>(endpoint: E, ok: boolean, text: string): Reply<E> {
  if (ok) return read(endpoint.reply, text) as Reply<E>;
  const { code, ...details } = read(refusalSchema, text);
  throw new Refusal(code, details);
}

function bodyOf({ body, takesJpeg }: Endpoint, input: Record<string, unknown>) {
  if (takesJpeg) return input.jpeg as RequestInit['body'];
  // Encoding drops every field that the contract does not name, such as an entry's note.
  return body && JSON.stringify(validOrRefused(body.safeEncode(input)));
}

async function call(endpoint: Endpoint, input: Record<string, unknown>, options: ClientOptions) {
  const request = { body: bodyOf(endpoint, input), ...(await requestOf(endpoint, input, options)) };
  const answer = await exchange(endpoint, request, options);
  if (!(answer instanceof Uint8Array)) return replyOf(endpoint, answer.ok, answer.text);
  if (!startsAsJpeg(answer)) throw new Unreachable('foreignReply');
  return answer;
}

async function exchange(
  { takesJpeg, reply }: Endpoint,
  { url, ...init }: RequestInit & { url: string },
  options: ClientOptions,
) {
  const givesJpeg = reply === jpegSchema;
  const usualMs = takesJpeg || givesJpeg ? PHOTO.transferMs : DEFAULT_TIMEOUT_MS;
  // Taken out of the object, since a browser's fetch refuses to be called as another's method.
  const { fetch, timeoutMs = usualMs } = options;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: deadline.signal });
    if (givesJpeg && response.ok) return new Uint8Array(await response.arrayBuffer());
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
