import type {Language} from '@dashcam/core/language';
import {PAGE_PATHS, type PageName} from '@dashcam/core/privacy/pagePaths';
import type {FastifyReply} from 'fastify';

import {type Html, html} from '../../pages/html';
import {renderBrand, sendPage} from '../../pages/sendPage';
import type {WebAssets} from '../../pages/WebAssets';
import {en} from './en/messages';
import {ptBR} from './pt-BR/messages';

export const PAGE_MESSAGES: Record<Language, typeof en> = {en, 'pt-BR': ptBR};

interface DocumentPage {
  name: PageName;
  language: Language;
  /** Default: the title of the page `name`. */
  title?: string;
  content: Html;
}

export function getPageUrl(name: PageName, language: Language): string {
  return `${PAGE_PATHS[name]}?lang=${language}`;
}

/** Frames `content` with the brand, the other language and links to the other pages. */
export function sendDocumentPage(
  reply: FastifyReply,
  webAssets: WebAssets,
  {name, language, content, title = PAGE_MESSAGES[language].titles[name]}: DocumentPage,
): FastifyReply {
  const otherLanguage = language === 'en' ? 'pt-BR' : 'en';
  const pageLinks = (Object.keys(PAGE_PATHS) as PageName[])
    .filter(otherName => otherName !== name)
    .map(
      otherName =>
        html`<a href="${getPageUrl(otherName, language)}"
          >${PAGE_MESSAGES[language].titles[otherName]}</a
        >`,
    );
  const body = html`<div class="document">
    <header>
      ${renderBrand(webAssets)}
      <a href="${getPageUrl(name, otherLanguage)}" lang="${otherLanguage}"
        >${PAGE_MESSAGES[otherLanguage].languageName}</a
      >
    </header>
    <main>
      <h1>${title}</h1>
      ${content}
    </main>
    <footer>${pageLinks}</footer>
  </div>`;
  return sendPage(reply, webAssets, {language, title, body, isIndexable: true});
}
