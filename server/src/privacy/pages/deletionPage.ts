import type {Language} from '@dashcam/core/language';
import {SUBSCRIPTION_URLS} from '@dashcam/core/plans/subscriptionUrls';

import {type Html, html} from '../../pages/html';
import type {en} from './en/messages';
import {getPageUrl, PAGE_MESSAGES} from './sendDocumentPage';

export type DeletionFailure = keyof typeof en.deletion.failures;

interface FormState {
  step: 'email' | 'code';
  email: string;
  code?: string;
  isConfirmed?: boolean;
  failure?: DeletionFailure;
}

export type DeletionState = FormState | {outcome: keyof typeof en.deletion.outcomes};

function renderSubscriptionWarning(language: Language): Html {
  const messages = PAGE_MESSAGES[language].deletion;
  return html`<aside class="warning">
    <strong>${messages.subscription}</strong>
    <p>${messages.subscriptionMessage}</p>
    <p class="links">
      <a href="${SUBSCRIPTION_URLS.play_store}">Google Play</a>
      <a href="${SUBSCRIPTION_URLS.app_store}">App Store</a>
    </p>
  </aside>`;
}

function renderFailure(language: Language, failure: DeletionFailure | undefined): Html {
  const message = failure && PAGE_MESSAGES[language].deletion.failures[failure];
  return html`<p id="failure" class="failure" role="alert">${message}</p>`;
}

function renderEmailFields(language: Language, {email, failure}: FormState): Html {
  const messages = PAGE_MESSAGES[language].deletion;
  return html`<label for="email">${messages.emailLabel}</label>
    <input
      id="email"
      name="email"
      type="email"
      value="${email}"
      autocomplete="email"
      aria-describedby="failure"
      required
      ${failure && 'autofocus'}
    />
    ${renderFailure(language, failure)}
    <p class="secondary">${messages.emailHint}</p>
    <button class="button">${messages.sendCode}</button>`;
}

function renderCodeFields(language: Language, state: FormState): Html {
  const {email, code, isConfirmed, failure} = state;
  const messages = PAGE_MESSAGES[language].deletion;
  return html`<p>${messages.codeSent} <strong>${email}</strong></p>
    <input name="email" type="hidden" value="${email}" />
    <label for="code">${messages.codeLabel}</label>
    <input
      id="code"
      name="code"
      value="${code}"
      inputmode="numeric"
      autocomplete="one-time-code"
      aria-describedby="failure"
      required
      autofocus
    />
    ${renderFailure(language, failure)}
    <label class="checkbox">
      <input
        name="isConfirmed"
        type="checkbox"
        required
        ${isConfirmed && 'checked'}
      />${messages.confirmation}
    </label>
    <button class="button danger">${messages.confirm}</button>
    <a href="${getPageUrl('accountDeletion', language)}">${messages.restart}</a>`;
}

export function renderDeletionPage(
  language: Language,
  state: DeletionState,
): {title?: string; content: Html} {
  const messages = PAGE_MESSAGES[language].deletion;
  const warning = renderSubscriptionWarning(language);
  if ('outcome' in state) {
    const {title, message} = messages.outcomes[state.outcome];
    const retryLink = html`<p class="links">
      <a href="${getPageUrl('accountDeletion', language)}">${messages.tryAnotherEmail}</a>
    </p>`;
    return {
      title,
      content: html`<p>${message}</p>
        ${state.outcome === 'no_account' && retryLink} ${warning}`,
    };
  }
  const renderFields = state.step === 'email' ? renderEmailFields : renderCodeFields;
  return {
    content: html`<p>${messages.consequences}</p>
      ${warning}
      <form class="card" method="post" action="${getPageUrl('accountDeletion', language)}">
        ${renderFields(language, state)}
      </form>`,
  };
}
