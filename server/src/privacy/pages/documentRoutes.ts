import type {Language} from '@dashcam/core/language';
import {CONTACT_SECTION_ID, PAGE_PATHS} from '@dashcam/core/privacy/pagePaths';
import type {FastifyInstance} from 'fastify';

import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import {type Html, html} from '../../pages/html';
import {getPageLanguage} from '../../pages/sendPage';
import {type DocumentBlock, DOCUMENTS_UPDATED_AT, getDocumentFacts} from './legalDocument';
import {PAGE_MESSAGES, sendDocumentPage} from './sendDocumentPage';

const DOCUMENT_NAMES = ['policy', 'terms'] as const;

function renderBlock(block: DocumentBlock): Html {
  if (typeof block === 'string') {
    return html`<p>${block}</p>`;
  }
  if ('items' in block) {
    return html`<ul>
      ${block.items.map(item => html`<li>${item}</li>`)}
    </ul>`;
  }
  const rows = block.rows.map(
    ([term, description]) =>
      html`<div>
        <dt>${term}</dt>
        <dd>${description}</dd>
      </div>`,
  );
  return html`<dl class="card">${rows}</dl>`;
}

function renderDocument(
  name: (typeof DOCUMENT_NAMES)[number],
  language: Language,
  config: Config,
): Html {
  const messages = PAGE_MESSAGES[language];
  const {operator} = config;
  const {summary, sections} = messages.documents[name](getDocumentFacts(config));
  const dateFormat = new Intl.DateTimeFormat(language, {dateStyle: 'long', timeZone: 'UTC'});
  return html`<p class="secondary">
      ${messages.updatedOn} ${dateFormat.format(DOCUMENTS_UPDATED_AT)}
    </p>
    <p class="summary">${summary}</p>
    ${sections.map(
      ({heading, blocks}) =>
        html`<h2>${heading}</h2>
          ${blocks.map(renderBlock)}`,
    )}
    <h2 id="${CONTACT_SECTION_ID}">${messages.contact}</h2>
    <address class="card">
      <strong>${operator.name}</strong>
      <span class="secondary">${operator.address}</span>
      <a href="mailto:${operator.email}">${operator.email}</a>
    </address>`;
}

export function registerDocumentRoutes(server: FastifyInstance, context: ServerContext): void {
  for (const name of DOCUMENT_NAMES) {
    const schema = {summary: `The page "${PAGE_MESSAGES.en.titles[name]}".`};
    server.get(PAGE_PATHS[name], {exposeHeadRoute: true, schema}, (request, reply) => {
      const language = getPageLanguage(request);
      const content = renderDocument(name, language, context.config);
      return sendDocumentPage(reply, context.webAssets, {name, language, content});
    });
  }
}
