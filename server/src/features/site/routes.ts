import { createHash } from 'node:crypto';
import { ERROR_STATUS, inviteCodeSchema, Refusal } from '@crews/contract';
import accepts from '@fastify/accepts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LANGUAGES } from '../../i18n/translate';
import type { Services } from '../../services';
import { previewInvite } from '../members/invites';
import { APP_PATHS, associationFiles } from './associations';
import type { Markup } from './markup';
import { ARTICLE_PATHS, articlePage, getAppPage, invitePage, type Visit } from './pages';
import { STYLE } from './style';

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  vary: 'accept-language',
};

interface Wildcard {
  Params: { '*'?: string };
}

type Render = (
  visit: Visit,
  request: FastifyRequest<Wildcard>,
  reply: FastifyReply,
) => Markup | Promise<Markup>;

/** What browsers and the phones' systems ask for: the pages, and the files that tie links to the app. */
export async function serveSite(http: FastifyInstance, services: Services): Promise<void> {
  const { config } = services;
  await http.register(accepts);

  const invite: Render = async (visit, request, reply) => {
    reply.header('x-robots-tag', 'noindex');
    try {
      const code = inviteCodeSchema.safeParse(request.params['*']?.replace(/\/$/, '')).data;
      if (!code) throw new Refusal('inviteNotFound');
      return invitePage(visit, code, await previewInvite(services, code, request));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reply.code(ERROR_STATUS[error.code]);
      const occasion = error.code === 'rateLimited' ? 'inviteLimited' : 'inviteUnknown';
      return getAppPage(visit, occasion, '/crews');
    }
  };

  const pages = new Map<string, Render>();
  for (const path of ['/', ...APP_PATHS]) {
    pages.set(path, (visit, { url }) => getAppPage(visit, 'getApp', url));
  }
  pages.set('/today', (visit) => getAppPage(visit, 'printedRing', '/today'));
  pages.set('/join/*', invite);
  for (const [path, article] of Object.entries(ARTICLE_PATHS)) {
    pages.set(path, (visit) => articlePage(visit, article));
  }

  for (const [path, render] of pages) {
    http.get<Wildcard>(path, async (request, reply) => {
      const language = request.accepts().languages(LANGUAGES) || 'en';
      const { source } = await render({ language, site: config.site }, request, reply);
      return reply.headers(PAGE_HEADERS).send(source);
    });
  }
  for (const [path, file] of Object.entries(associationFiles(config))) {
    if (file) http.get(path, async () => file);
  }
}
