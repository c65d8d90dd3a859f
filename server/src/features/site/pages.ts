import { PHOTO, REPORTS_KEPT_DAYS, USAGE, type InvitePreview } from '@crews/contract';
import { ringOf, type HabitColor, type Outcome } from '@crews/core';
import type { Config } from '../../config';
import { directionOf, translate } from '../../i18n/translate';
import { html, Markup } from './markup';
import { STYLE } from './style';

const APP = { name: 'Habit Tracker Crews', scheme: 'habitcrews' };

/** Who is reading, and whose site it is. */
export interface Visit {
  language: string;
  site: Config['site'];
}

/** Three weeks into a good month. */
const RING = ringOf(30, 160).draw(
  Array.from({ length: 30 }, (_, day): Outcome => {
    if (day > 20) return 'upcoming';
    return day === 6 ? 'missed' : day % 7 === 3 ? 'minimum' : 'full';
  }),
);

const ring = (color: HabitColor) => html`
  <svg viewBox="0 0 160 160" aria-hidden="true">
    <path d="${RING.track}" fill="var(--track)" />
    <path d="${RING.solid}" fill="var(--${color})" />
    <path d="${RING.outline}" fill="none" stroke="var(--${color})" />
  </svg>
`;

function page({ language }: Visit, title: string, main: Markup): Markup {
  const link = (path: string, name: Article) =>
    html`<a href="${path}">${translate(language, `${name}.title`, {})}</a>`;
  return html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:title" content="${title}" />
        <meta property="og:site_name" content="${APP.name}" />
        <title>${title} · ${APP.name}</title>
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>${APP.name}</header>
        ${main}
        <footer>${Object.entries(ARTICLE_PATHS).map(([path, name]) => link(path, name))}</footer>
      </body>
    </html>`;
}

/** The stores, and a way in for someone whose browser kept a link from the installed app. */
function buttons({ language, site }: Visit, appPath: string): Markup {
  const { APP_STORE_APP_ID: appId, ANDROID_PACKAGE: packageName } = site;
  const button = (words: 'appStore' | 'googlePlay' | 'open', address: string, look = '') =>
    html`<a class="button ${look}" href="${address}"
      >${translate(language, `getApp.${words}`, {})}</a
    >`;
  return html`
    ${appId && button('appStore', `https://apps.apple.com/app/id${appId}`)}
    ${packageName && button('googlePlay', `https://play.google.com/store/apps/details?id=${packageName}`)}
    ${button('open', `${APP.scheme}:/${appPath}`, 'quiet')}
  `;
}

export function getAppPage(
  visit: Visit,
  occasion: 'getApp' | 'printedRing' | 'inviteUnknown' | 'inviteLimited',
  appPath: string,
): Markup {
  const title = translate(visit.language, `${occasion}.title`, {});
  const main = html`<main class="centred">
    <section>
      ${ring('coral')}
      <h1>${title}</h1>
      <p>${translate(visit.language, `${occasion}.text`, {})}</p>
    </section>
    ${buttons(visit, appPath)}
  </main>`;
  return page(visit, title, main);
}

export function invitePage(visit: Visit, code: string, invite: InvitePreview): Markup {
  const { language } = visit;
  const { crew, inviterName, closed } = invite;
  const wayIn = closed
    ? html`<p class="warning">${translate(language, `invite.${closed}`, {})}</p>`
    : html`<p class="code" dir="ltr" translate="no">${code.slice(0, 5)}-${code.slice(5)}</p>
        <p>${translate(language, 'invite.typeCode', {})}</p>`;
  const main = html`<main class="centred">
    <section>
      ${ring(crew.color)}
      <p>${translate(language, 'invite.from', { name: inviterName })}</p>
      <h1 dir="auto">${crew.name}</h1>
      <p>${translate(language, 'invite.habit', { habit: crew.habit.name })}</p>
    </section>
    <section>${wayIn}</section>
    ${buttons(visit, `/join/${code}`)}
  </main>`;
  return page(visit, translate(language, 'invite.title', { crew: crew.name }), main);
}

type Article = 'privacy' | 'terms' | 'deleteAccount';

export const ARTICLE_PATHS: Record<string, Article> = {
  '/privacy': 'privacy',
  '/terms': 'terms',
  '/delete-account': 'deleteAccount',
};

export function articlePage(visit: Visit, article: Article): Markup {
  const { language, site } = visit;
  const days = {
    photoDays: PHOTO.lifeDays,
    reportDays: REPORTS_KEPT_DAYS,
    usageDays: USAGE.keptDays,
  };
  const sections = translate(language, `${article}.sections`, days)
    .split('\n\n')
    .map((section) => section.split('\n'));
  const title = translate(language, `${article}.title`, {});
  const main = html`<main>
    <hgroup>
      <h1>${title}</h1>
      <p>${translate(language, `${article}.text`, {})}</p>
    </hgroup>
    ${sections.map(
      ([heading, ...paragraphs]) =>
        html`<section>
          <h2>${heading}</h2>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
        </section>`,
    )}
    <section>
      <h2>${translate(language, 'contact.title', {})}</h2>
      <p>${translate(language, 'contact.text', { operator: site.OPERATOR_NAME })}</p>
      <a href="mailto:${site.CONTACT_EMAIL}">${site.CONTACT_EMAIL}</a>
    </section>
  </main>`;
  return page(visit, title, main);
}
