import {API_LIMITS} from '@dashcam/core/api/limits';
import {MINUTE_MS} from '@dashcam/core/durations';
import type {Language} from '@dashcam/core/language';

import type {MailMessage} from '../mail/mailer';

const LIFETIME_MINUTES = API_LIMITS.signInCodeLifetimeMs / MINUTE_MS;

export type CodePurpose = 'sign_in' | 'email_change' | 'account_deletion';

/** The mail names the purpose, so that its reader knows what the code allows. */
const INSTRUCTIONS: Record<Language, Record<CodePurpose, string>> = {
  en: {
    sign_in: 'Enter this code in Dashcam GPS',
    email_change: 'To use this email for your account, enter this code in Dashcam GPS',
    account_deletion: 'To delete your Dashcam GPS account for good, enter this code on the page',
  },
  'pt-BR': {
    sign_in: 'Digite este código no Dashcam GPS',
    email_change: 'Para usar este e-mail na sua conta, digite este código no Dashcam GPS',
    account_deletion: 'Para excluir de vez sua conta do Dashcam GPS, digite este código na página',
  },
};

const TEMPLATES: Record<Language, (code: string, purpose: CodePurpose) => Omit<MailMessage, 'to'>> =
  {
    en: (code, purpose) => ({
      subject: `${code} is your Dashcam GPS code`,
      text: [
        `${INSTRUCTIONS.en[purpose]}: ${code}`,
        `It works once, for ${LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    }),
    'pt-BR': (code, purpose) => ({
      subject: `${code} é o seu código do Dashcam GPS`,
      text: [
        `${INSTRUCTIONS['pt-BR'][purpose]}: ${code}`,
        `Ele vale por ${LIFETIME_MINUTES} minutos e só pode ser usado uma vez. Não o compartilhe com ninguém.`,
        'Se você não pediu este código, pode ignorar este e-mail.',
      ].join('\n\n'),
    }),
  };

export function createSignInMail(
  email: string,
  language: Language,
  code: string,
  purpose: CodePurpose,
): MailMessage {
  return {to: email, ...TEMPLATES[language](code, purpose)};
}
