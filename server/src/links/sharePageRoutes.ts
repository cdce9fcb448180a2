import {encodeRequest} from '@dashcam/core/api/endpoint';
import {linkEndpoints, linkIdSchema} from '@dashcam/core/api/linkEndpoints';
import type {Language} from '@dashcam/core/language';
import type {FastifyInstance, FastifyReply} from 'fastify';

import {enforceRateLimit} from '../auth/rateLimit';
import type {ServerContext} from '../context';
import {html} from '../pages/html';
import {getPageLanguage, renderBrand, sendPage} from '../pages/sendPage';
import {STATUS_LIMIT} from './linkLimits';
import {findActiveLink, type LinkRow} from './linkQueries';
import {loadLinkStatus} from './sharedRoute';
import {SHARE_PAGE_MESSAGES, type SharePageData} from './sharePageContent';

export const SHARE_PAGE_PATH = '/s';

/** The same bytes for an unknown, an expired and a cancelled link. */
function sendUnavailablePage(
  reply: FastifyReply,
  {webAssets}: ServerContext,
  language: Language,
): FastifyReply {
  const messages = SHARE_PAGE_MESSAGES[language];
  return sendPage(reply.status(404), webAssets, {
    language,
    title: messages.title,
    body: html`<main class="notice">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M9 17H7A5 5 0 0 1 7 7m8 0h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20" />
      </svg>
      <h1>${messages.unavailableTitle}</h1>
      <p class="secondary">${messages.unavailableMessage}</p>
      ${renderBrand(webAssets)}
    </main>`,
  });
}

async function sendRoutePage(
  reply: FastifyReply,
  context: ServerContext,
  language: Language,
  link: LinkRow,
): Promise<FastifyReply> {
  const {config, webAssets} = context;
  const messages = SHARE_PAGE_MESSAGES[language];
  const pageData: SharePageData = {
    language,
    messages,
    status: await loadLinkStatus(context, link),
    statusUrl: encodeRequest(linkEndpoints.getLinkStatus, {params: {linkId: link.id}}).path,
    iconUrl: webAssets.getUrl('icon.svg'),
    map: {
      tileJsonUrl: config.map.tileJsonUrl,
      attribution: config.map.attribution,
      workerUrl: webAssets.getUrl('mapWorker.js'),
      stylesheetUrl: webAssets.getUrl('map.css'),
    },
  };
  return sendPage(reply, webAssets, {
    language,
    title: messages.title,
    stylesheet: 'share.css',
    connectOrigins: [config.map.origin],
    // Messaging apps keep their preview after a cancellation, so it says nothing about the route.
    head: html`<meta property="og:title" content="${messages.title}" />
      <meta property="og:description" content="${messages.description}" />
      <script type="module" src="${webAssets.getUrl('share.js')}"></script>`,
    body: html`<div id="root" data-page="${JSON.stringify(pageData)}"></div>
      <noscript><p class="notice">${messages.needsJavaScript}</p></noscript>`,
  });
}

export function registerSharePageRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;
  server.get<{Params: {linkId: string}}>(
    `${SHARE_PAGE_PATH}/:linkId`,
    {schema: {summary: 'The share page of a link.'}},
    async (request, reply) => {
      await enforceRateLimit(context, STATUS_LIMIT, {address: request.ip});
      const language = getPageLanguage(request);
      const {data: id} = linkIdSchema.safeParse(request.params.linkId);
      const link = id && (await findActiveLink(database, {id}, clock.getTimestamp()));
      return link
        ? sendRoutePage(reply, context, language, link)
        : sendUnavailablePage(reply, context, language);
    },
  );
}
