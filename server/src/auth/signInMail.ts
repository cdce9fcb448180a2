import {API_LIMITS} from '@dashcam/core/api/limits';
import {MINUTE_MS} from '@dashcam/core/durations';
import type {Language} from '@dashcam/core/language';

import {composeMail} from '../mail/composeMail';
import type {MailMessage} from '../mail/mailer';

const LIFETIME_MINUTES = API_LIMITS.signInCodeLifetimeMs / MINUTE_MS;

export type CodePurpose = 'sign_in' | 'email_change' | 'account_deletion';

interface CodeMessages {
  formatSubject(code: string): string;
  /** The mail names the purpose, so that its reader knows what the code allows. */
  purposes: Record<CodePurpose, {heading: string; introduction: string}>;
  notes: string[];
}

const MESSAGES: Record<Language, CodeMessages> = {
  en: {
    formatSubject: code => `${code} is your Dashcam GPS code`,
    purposes: {
      sign_in: {heading: 'Your sign-in code', introduction: 'Enter this code in Dashcam GPS:'},
      email_change: {
        heading: 'Confirm your new email',
        introduction: 'To use this email for your account, enter this code in Dashcam GPS:',
      },
      account_deletion: {
        heading: 'Delete your account',
        introduction: 'To delete your Dashcam GPS account for good, enter this code on the page:',
      },
    },
    notes: [
      `It works once, for ${LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this email.',
    ],
  },
  'pt-BR': {
    formatSubject: code => `${code} é o seu código do Dashcam GPS`,
    purposes: {
      sign_in: {
        heading: 'Seu código de acesso',
        introduction: 'Digite este código no Dashcam GPS:',
      },
      email_change: {
        heading: 'Confirme seu novo e-mail',
        introduction: 'Para usar este e-mail na sua conta, digite este código no Dashcam GPS:',
      },
      account_deletion: {
        heading: 'Excluir sua conta',
        introduction: 'Para excluir de vez sua conta do Dashcam GPS, digite este código na página:',
      },
    },
    notes: [
      `Ele vale por ${LIFETIME_MINUTES} minutos e só pode ser usado uma vez. Não o compartilhe com ninguém.`,
      'Se você não pediu este código, pode ignorar este e-mail.',
    ],
  },
};

export function createSignInMail(
  email: string,
  language: Language,
  code: string,
  purpose: CodePurpose,
): MailMessage {
  const {formatSubject, purposes, notes} = MESSAGES[language];
  return composeMail(email, language, {
    subject: formatSubject(code),
    ...purposes[purpose],
    code,
    notes,
  });
}
