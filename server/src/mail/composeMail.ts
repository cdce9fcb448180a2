import {COLORS} from '@dashcam/core/design/colors';
import type {Language} from '@dashcam/core/language';

import {type Html, html} from '../pages/html';
import {PRODUCT_NAME} from '../pages/sendPage';
import type {MailMessage} from './mailer';

const {light, dark} = COLORS;

export interface MailContent {
  subject: string;
  heading: string;
  introduction: string;
  /** Shown large, below the introduction. */
  code?: string;
  notes: string[];
}

// Some mail clients drop style sheets, so the light theme is inline and only the dark one is not.
const STYLES = {
  page: `margin:0;padding:24px 16px;background:${light.background};font:16px/1.5 system-ui,Roboto,Helvetica,Arial,sans-serif`,
  card: `max-width:420px;margin:0 auto;padding:24px;border-radius:20px;background:${light.surface};color:${light.textPrimary};overflow-wrap:break-word`,
  brand: `margin:0;color:${light.accentText};font-size:14px;font-weight:600`,
  heading: 'margin:8px 0 12px;font-size:24px;line-height:1.2',
  code: `margin:20px 0;padding:16px 0;border-radius:14px;background:${light.background};font-size:36px;font-weight:700;letter-spacing:6px;text-align:center`,
  note: `margin:12px 0 0;color:${light.textSecondary};font-size:14px`,
};

const DARK_CSS = `@media (prefers-color-scheme: dark) {
  body, .code {background: ${dark.background} !important}
  .card {background: ${dark.surface} !important; color: ${dark.textPrimary} !important}
  .brand {color: ${dark.accentText} !important}
  .note {color: ${dark.textSecondary} !important}
}`;

function renderMail(language: Language, content: MailContent): Html {
  const {subject, heading, introduction, code, notes} = content;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        <style>
          ${DARK_CSS}
        </style>
      </head>
      <body style="${STYLES.page}">
        <div class="card" style="${STYLES.card}">
          <p class="brand" style="${STYLES.brand}">${PRODUCT_NAME}</p>
          <h1 style="${STYLES.heading}">${heading}</h1>
          <div>${introduction}</div>
          ${code && html`<p class="code" style="${STYLES.code}">${code}</p>`}
          ${notes.map(note => html`<p class="note" style="${STYLES.note}">${note}</p>`)}
        </div>
      </body>
    </html>`;
}

/** The same content as plain text and as HTML. The HTML loads nothing, so it tracks nobody. */
export function composeMail(to: string, language: Language, content: MailContent): MailMessage {
  const {subject, introduction, code, notes} = content;
  return {
    to,
    subject,
    text: [code ? `${introduction} ${code}` : introduction, ...notes].join('\n\n'),
    html: renderMail(language, content).markup,
  };
}
