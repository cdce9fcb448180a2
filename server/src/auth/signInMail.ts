import type {Language} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';

import type {MailMessage} from '../mail/mailer';
import {MINUTE_MS} from './rateLimit';

const LIFETIME_MINUTES = API_LIMITS.signInCodeLifetimeMs / MINUTE_MS;

const TEMPLATES: Record<Language, (code: string) => Omit<MailMessage, 'to'>> = {
  en: code => ({
    subject: `${code} is your Dashcam GPS code`,
    text: [
      `Enter this code in Dashcam GPS: ${code}`,
      `It works once, for ${LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  }),
  'pt-BR': code => ({
    subject: `${code} é o seu código do Dashcam GPS`,
    text: [
      `Digite este código no Dashcam GPS: ${code}`,
      `Ele vale por ${LIFETIME_MINUTES} minutos e só pode ser usado uma vez. Não o compartilhe com ninguém.`,
      'Se você não pediu este código, pode ignorar este e-mail.',
    ].join('\n\n'),
  }),
};

export function createSignInMail(email: string, language: Language, code: string): MailMessage {
  return {to: email, ...TEMPLATES[language](code)};
}
