import type {Account} from '@dashcam/core/api/accountEndpoints';
import type {Language} from '@dashcam/core/language';

import {updateAccount} from '../account/accountQueries';
import {consumeSignInCode, deleteEmailRows} from '../auth/signInCodes';
import type {ServerContext} from '../context';
import {isUniqueViolationError} from '../database/databaseErrors';
import {ApiError} from '../http/ApiError';
import {composeMail, type MailContent} from '../mail/composeMail';

const NOTICE_TEMPLATES: Record<Language, (contactEmail: string) => MailContent> = {
  en: contactEmail => ({
    subject: 'Your Dashcam GPS email was changed',
    heading: 'Your email was changed',
    introduction: 'Your Dashcam GPS account now uses another email address.',
    notes: [`If you didn’t change it, write to ${contactEmail} right away.`],
  }),
  'pt-BR': contactEmail => ({
    subject: 'O e-mail da sua conta do Dashcam GPS foi alterado',
    heading: 'Seu e-mail foi alterado',
    introduction: 'Sua conta do Dashcam GPS agora usa outro endereço de e-mail.',
    notes: [`Se não foi você, escreva agora mesmo para ${contactEmail}.`],
  }),
};

/**
 * The code is checked first, so only the reader of `email` learns that it has an account.
 * @throws ApiError `invalid_code`, `code_expired` or `email_in_use`.
 */
export async function changeEmail(
  context: ServerContext,
  account: Account,
  {email, code}: {email: string; code: string},
): Promise<Account> {
  await consumeSignInCode(context, email, code, 'email_change');
  if (email === account.email) {
    return account;
  }
  try {
    return await context.database.transaction().execute(async transaction => {
      const changedAccount = await updateAccount(transaction, account.id, {email});
      // A later deletion of the account no longer knows this address.
      await deleteEmailRows(transaction, context.config.secret, account.email);
      return changedAccount;
    });
  } catch (error) {
    throw isUniqueViolationError(error)
      ? new ApiError('email_in_use', 'email belongs to another account')
      : error;
  }
}

/** Warns the owner when someone else has used one of their phones to take the account. */
export function sendEmailChangeNotice(
  {mailer, config}: ServerContext,
  previousEmail: string,
  language: Language,
): Promise<void> {
  const content = NOTICE_TEMPLATES[language](config.operator.email);
  return mailer.sendMail(composeMail(previousEmail, language, content));
}
