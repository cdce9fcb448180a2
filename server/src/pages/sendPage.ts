import {COLORS} from '@dashcam/core/design/colors';
import {type Language, selectLanguage} from '@dashcam/core/language';
import type {FastifyReply, FastifyRequest} from 'fastify';

import {type Html, html} from './html';
import type {AssetName, WebAssets} from './WebAssets';

export const PRODUCT_NAME = 'Dashcam GPS';

interface Page {
  language: Language;
  title: string;
  /** The content of `<body>`. */
  body: Html;
  /** Further elements of `<head>`. */
  head?: Html;
  stylesheet?: AssetName;
  /** Lets search engines list the page. */
  isIndexable?: boolean;
  /** Origins that the page's scripts may fetch from, besides the server's. */
  connectOrigins?: string[];
}

/** Allows no inline script or style, and no code from another origin. */
export function createContentSecurityPolicy(connectOrigins: string[]): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self' data:",
    ["connect-src 'self'", ...connectOrigins].join(' '),
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** The `lang` query parameter, else `Accept-Language`, which browsers send in order of preference. */
export function getPageLanguage(request: FastifyRequest): Language {
  const {lang} = request.query as {lang?: unknown};
  const acceptedLocales = request.headers['accept-language']?.split(/[,;\s]+/) ?? [];
  return selectLanguage([String(lang), ...acceptedLocales]);
}

export function renderBrand(webAssets: WebAssets): Html {
  return html`<p class="brand">
    <img src="${webAssets.getUrl('icon.svg')}" alt="" />${PRODUCT_NAME}
  </p>`;
}

/** Sends `page` as a complete document. `no-store` and `no-referrer` are set for every response. */
export function sendPage(reply: FastifyReply, webAssets: WebAssets, page: Page): FastifyReply {
  const {language, title, head, body, stylesheet = 'document.css', connectOrigins = []} = page;
  const themeColors = Object.entries(COLORS).map(
    ([colorScheme, {background}]) =>
      html`<meta
        name="theme-color"
        media="(prefers-color-scheme: ${colorScheme})"
        content="${background}"
      />`,
  );
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${PRODUCT_NAME}</title>
        ${themeColors}
        <link rel="icon" href="${webAssets.getUrl('icon.svg')}" />
        <link rel="stylesheet" href="${webAssets.getUrl(stylesheet)}" />
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  if (!page.isIndexable) {
    reply.header('x-robots-tag', 'noindex, nofollow');
  }
  return reply
    .header('content-security-policy', createContentSecurityPolicy(connectOrigins))
    .type('text/html; charset=utf-8')
    .send(document.markup);
}
